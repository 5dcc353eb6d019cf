import type { ReactElement } from "react";

import { PanelSection, type SectionProps } from "./controls";

export function HeartRateSection(_props: SectionProps): ReactElement {
  return <PanelSection title="Heart rate" />;
}
