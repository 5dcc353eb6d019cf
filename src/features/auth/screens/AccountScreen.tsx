import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function AccountScreen(): ReactElement {
  return <StackScreen />;
}
