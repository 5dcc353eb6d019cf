import type { ServiceContext } from "../../../../core/ServiceContext";
import type { Night } from "../../../../models/Night";
import { latestNightAtom } from "../../atoms/nightAtoms";
import { pendingSummaryNightIdAtom } from "../../atoms/rewindAtoms";

/** An open offer is presented once while its night is paused, and once after it has ended. */
function isSummaryDue(night: Night | null): night is Night {
  return (
    night?.rewindOfferState === "offered" &&
    (night.state === "ended"
      ? night.summaryShownInState !== "ended"
      : night.state === "paused" && night.summaryShownInState === null)
  );
}

/** Decides at launch, and at each return to the foreground, whether the Morning Summary opens. */
export function startMorningSummary({ platform, store }: ServiceContext): void {
  function publishDueSummary(): void {
    const night = store.get(latestNightAtom);
    store.set(pendingSummaryNightIdAtom, isSummaryDue(night) ? night.id : null);
  }

  publishDueSummary();
  platform.appLifecycle.addListener("enteredForeground", () => {
    // The summary stays closed when the listener unlocks the phone during an active night.
    if (store.get(latestNightAtom)?.state === "ended") {
      publishDueSummary();
    }
  });
  store.sub(latestNightAtom, () => {
    if (store.get(pendingSummaryNightIdAtom) !== null) {
      publishDueSummary();
    }
  });
}
