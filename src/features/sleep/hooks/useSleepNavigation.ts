import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { nightServiceAtom } from "../atoms/nightAtoms";
import {
  dueSummaryNightIdAtom,
  isReminderPressPendingAtom,
} from "../atoms/rewindAtoms";

/** Opens the screens that the night service asks for. */
export function useSleepNavigation(): void {
  const navigation = useNavigation();
  const nightService = useAtomValue(nightServiceAtom);
  const dueSummaryNightId = useAtomValue(dueSummaryNightIdAtom);
  const isReminderPressPending = useAtomValue(isReminderPressPendingAtom);

  useEffect(() => {
    if (dueSummaryNightId !== null) {
      navigation.navigate("MorningSummary", { nightId: dueSummaryNightId });
      nightService.markSummaryShown(dueSummaryNightId);
    }
  }, [dueSummaryNightId, navigation, nightService]);

  useEffect(() => {
    if (isReminderPressPending) {
      navigation.reset({
        index: 1,
        routes: [{ name: "Home" }, { name: "Player" }],
      });
      nightService.acknowledgeReminderPress();
    }
  }, [isReminderPressPending, navigation, nightService]);
}
