import type { ReactElement } from "react";

import { StackScreen } from "../components/StackScreen";

export function PlayerRoute(): ReactElement {
  return <StackScreen />;
}
