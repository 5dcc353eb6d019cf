import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function SignInScreen(): ReactElement {
  return <StackScreen />;
}
