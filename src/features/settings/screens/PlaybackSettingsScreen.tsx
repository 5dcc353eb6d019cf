import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function PlaybackSettingsScreen(): ReactElement {
  return <StackScreen />;
}
