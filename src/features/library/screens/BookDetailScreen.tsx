import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function BookDetailScreen(): ReactElement {
  return <StackScreen />;
}
