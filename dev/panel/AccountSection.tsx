import type { ReactElement } from "react";

import { PanelSection, type SectionProps } from "./controls";

export function AccountSection(_props: SectionProps): ReactElement {
  return <PanelSection title="Account" />;
}
