import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";

import { isOnlineAtom } from "../../src/atoms/deviceAtoms";
import { addFailedDownload, addLongDownload } from "../samples/sampleDownloads";
import {
  PanelButton,
  PanelCheckbox,
  PanelSection,
  type SectionProps,
} from "./controls";

export function NetworkSection({ preview }: SectionProps): ReactElement {
  const { networkMonitor } = preview.platform;
  const isOnline = useAtomValue(isOnlineAtom);
  const [conditions, setConditions] = useState(networkMonitor.conditions);

  function changeConditions(changes: Partial<typeof conditions>): void {
    setConditions({ ...Object.assign(networkMonitor.conditions, changes) });
  }

  function addSlowDownload(): Promise<void> {
    changeConditions({ isSlow: true });
    return addLongDownload(preview);
  }

  return (
    <PanelSection title="Network">
      <PanelCheckbox
        label="Offline"
        checked={!isOnline}
        onChange={(isOffline) => networkMonitor.setOnline(!isOffline)}
      />
      <PanelCheckbox
        label="Slow downloads"
        checked={conditions.isSlow}
        onChange={(isSlow) => changeConditions({ isSlow })}
      />
      <PanelCheckbox
        label="Drop download connections"
        checked={conditions.dropsConnections}
        onChange={(dropsConnections) => changeConditions({ dropsConnections })}
      />
      <PanelButton label="Add a slow download" onClick={addSlowDownload} />
      <PanelButton
        label="Add a failed download"
        onClick={() => addFailedDownload(preview)}
      />
    </PanelSection>
  );
}
