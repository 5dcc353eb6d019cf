import type { ReactElement } from "react";

import { StackScreen } from "../../../components/StackScreen";

export function SpeakerGuideScreen(): ReactElement {
  return <StackScreen />;
}
