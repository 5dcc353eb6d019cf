import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function LicensesScreen(): ReactElement {
  return <StackScreen />;
}
