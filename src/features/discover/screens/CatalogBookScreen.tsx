import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function CatalogBookScreen(): ReactElement {
  return <StackScreen />;
}
