import { userSettingsAtom } from "../../../../atoms/settingsAtoms";
import { showToast } from "../../../../atoms/toastAtoms";
import { i18n } from "../../../../core/i18n";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { formatRoundedDuration } from "../../../../core/time/formatting";
import type { PlayerService } from "../PlayerService";
import { addHistoryEntry } from "./positionHistory";
import { findUndoPositionSec } from "./undoPosition";

/** Call before a seek. If it is longer than a skip, its origin enters the history and a toast offers Undo. */
export function offerJumpUndo(
  context: ServiceContext,
  player: PlayerService,
  targetSec: number,
): void {
  const loadedBook = player.getLoadedBook();
  const originSec = player.getPositionSec();
  const distanceSec = Math.abs(targetSec - originSec);
  if (
    !loadedBook ||
    distanceSec <= context.store.get(userSettingsAtom).skipSec
  ) {
    return;
  }

  const undoJump = async (): Promise<void> => {
    const positionSec = await findUndoPositionSec(
      context.database,
      loadedBook,
      originSec,
    );
    if (positionSec !== null) {
      await player.restorePosition(loadedBook.book.id, positionSec);
    }
  };

  addHistoryEntry(context, player, "jumpOrigin");
  showToast(context, {
    message: i18n.t(
      targetSec > originSec ? "player:jumpedForward" : "player:jumpedBack",
      { duration: formatRoundedDuration(distanceSec) },
    ),
    action: { label: i18n.t("actions.undo"), onPress: undoJump },
  });
}
