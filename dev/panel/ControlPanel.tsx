import { Provider as StoreProvider } from "jotai";
import { type ReactElement, useState } from "react";

import { AccountSection } from "./AccountSection";
import { AudioSection } from "./AudioSection";
import { ClockSection } from "./ClockSection";
import type { SectionProps } from "./controls";
import { DataSection } from "./DataSection";
import { HeartRateSection } from "./HeartRateSection";
import { NetworkSection } from "./NetworkSection";
import { NotificationSection } from "./NotificationSection";
import { WatchSection } from "./WatchSection";

export function ControlPanel({ preview }: SectionProps): ReactElement {
  const [isExpanded, setExpanded] = useState(false);

  return (
    <StoreProvider store={preview.context.store}>
      <button
        type="button"
        className="panel-toggle"
        title="Preview controls"
        aria-expanded={isExpanded}
        onClick={() => setExpanded(!isExpanded)}
      />
      <aside className="panel" data-expanded={isExpanded}>
        <h1>Preview controls</h1>
        <p>
          These stand in for the phone, the watch and the store. To try a night,
          load the samples, check Premium, switch on Start night in Bedside Mode
          and press +60 min. Then press Next 07:00 and Relaunch.
        </p>
        <div className="panel-sections">
          <DataSection preview={preview} />
          <AccountSection preview={preview} />
          <ClockSection preview={preview} />
          <HeartRateSection preview={preview} />
          <WatchSection preview={preview} />
          <AudioSection preview={preview} />
          <NotificationSection preview={preview} />
          <NetworkSection preview={preview} />
        </div>
      </aside>
    </StoreProvider>
  );
}
