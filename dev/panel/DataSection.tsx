import type { ReactElement } from "react";

import { reinstallApp } from "../preview/persistentStore";
import { loadSampleBooks } from "../samples/sampleBooks";
import { loadSampleNights } from "../samples/sampleNights";
import { PanelButton, PanelSection, type SectionProps } from "./controls";

export function DataSection({ preview }: SectionProps): ReactElement {
  async function loadSamples(): Promise<void> {
    await loadSampleBooks(preview);
    await loadSampleNights(preview);
  }

  return (
    <PanelSection title="App">
      <PanelButton label="Load sample books and nights" onClick={loadSamples} />
      <PanelButton label="Relaunch" onClick={() => location.reload()} />
      <PanelButton label="Reinstall" onClick={reinstallApp} />
      <PanelButton
        label="Fill the disk until relaunch"
        onClick={() => preview.platform.fileSystem.setFreeBytes(0)}
      />
    </PanelSection>
  );
}
