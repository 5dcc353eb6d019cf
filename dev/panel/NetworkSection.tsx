import type { ReactElement } from "react";

import { PanelSection, type SectionProps } from "./controls";

export function NetworkSection(_props: SectionProps): ReactElement {
  return <PanelSection title="Network" />;
}
