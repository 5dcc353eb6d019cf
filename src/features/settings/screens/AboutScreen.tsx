import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function AboutScreen(): ReactElement {
  return <StackScreen />;
}
