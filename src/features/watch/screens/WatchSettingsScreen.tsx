import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function WatchSettingsScreen(): ReactElement {
  return <StackScreen />;
}
