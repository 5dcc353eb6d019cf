import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function BedsideScreen(): ReactElement {
  return <StackScreen />;
}
