import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function LegalDocumentScreen(): ReactElement {
  return <StackScreen />;
}
