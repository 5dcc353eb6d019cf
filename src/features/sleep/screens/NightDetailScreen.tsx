import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function NightDetailScreen(): ReactElement {
  return <StackScreen />;
}
