import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function MorningSummaryScreen(): ReactElement {
  return <StackScreen />;
}
