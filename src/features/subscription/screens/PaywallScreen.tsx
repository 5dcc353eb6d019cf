import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function PaywallScreen(): ReactElement {
  return <StackScreen />;
}
