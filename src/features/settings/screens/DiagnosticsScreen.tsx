import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function DiagnosticsScreen(): ReactElement {
  return <StackScreen />;
}
