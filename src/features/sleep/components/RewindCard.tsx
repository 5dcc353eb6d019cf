import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "../../../components/Button";
import { Banner } from "../../../components/status/Banner";
import { formatBookPosition } from "../../../core/time/formatting";
import { useRunAction } from "../../../hooks/useRunAction";
import { loadedBookAtom } from "../../player/atoms/playerAtoms";
import { nightServiceAtom } from "../atoms/nightAtoms";
import type { RewindOffer } from "../services/NightService";

interface RewindCardProps {
  offer: RewindOffer;
  style?: StyleProp<ViewStyle>;
}

export function RewindCard({ offer, style }: RewindCardProps): ReactElement {
  const { t } = useTranslation("sleep");
  const nightService = useAtomValue(nightServiceAtom);
  const isBookLoaded =
    useAtomValue(loadedBookAtom)?.book.id === offer.night.bookId;
  const runAction = useRunAction();

  return (
    <Banner
      variant="sleep"
      icon="weather-night"
      message={t(
        isBookLoaded ? "rewind.question" : "rewind.questionWithTitle",
        {
          position: formatBookPosition(offer.positionSec),
          chapterNumber: offer.chapterNumber,
          title: offer.bookTitle,
        },
      )}
      action={
        <Button
          compact
          variant="sleep"
          label={t("rewind.action")}
          onPress={() => runAction(nightService.rewindToOnset(offer.night.id))}
        />
      }
      style={style}
    />
  );
}
