import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowContent } from "../../../components/rows/RowContent";
import { RowGroup } from "../../../components/rows/RowGroup";
import { formatRoundedDuration } from "../../../core/time/formatting";
import type { NightDetail } from "../services/nightDetail";
import { BookPositionCard } from "./BookPositionCard";

/** Where the book was when the listener fell asleep. */
export function OnsetCard({
  detail: { night, book },
}: {
  detail: NightDetail;
}): ReactElement {
  const { t } = useTranslation("sleep", { keyPrefix: "detail" });
  const onsetPositionSec = night.sleepOnsetPositionSec;
  if (onsetPositionSec === null) {
    return (
      <RowGroup>
        <RowContent
          icon="sleep-off"
          title={t("noOnsetTitle")}
          description={t("noOnset")}
        />
      </RowGroup>
    );
  }
  const playedAfterOnsetSec =
    night.listenedSec - (night.listenedBeforeOnsetSec ?? 0);

  return (
    <BookPositionCard
      book={book}
      positionSec={onsetPositionSec}
      postOnsetSec={
        (night.pausedPositionSec ?? onsetPositionSec) - onsetPositionSec
      }
      caption={
        night.rewindOfferState === "applied"
          ? t("rewoundCaption")
          : t("onsetCaption", {
              duration: formatRoundedDuration(playedAfterOnsetSec),
            })
      }
    />
  );
}
