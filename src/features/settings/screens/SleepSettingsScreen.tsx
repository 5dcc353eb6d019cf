import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function SleepSettingsScreen(): ReactElement {
  return <StackScreen />;
}
