import type { ReactElement } from "react";

import { PanelSection, type SectionProps } from "./controls";

export function WatchSection(_props: SectionProps): ReactElement {
  return <PanelSection title="Watch" />;
}
