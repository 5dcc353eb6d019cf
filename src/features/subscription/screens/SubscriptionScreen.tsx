import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function SubscriptionScreen(): ReactElement {
  return <StackScreen />;
}
