import type { ReactElement } from "react";

import { PanelSection, type SectionProps } from "./controls";

export function AudioSection(_props: SectionProps): ReactElement {
  return <PanelSection title="Audio" />;
}
