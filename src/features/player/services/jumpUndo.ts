import { settingsAtom } from "../../../atoms/settingsAtoms";
import { showToast } from "../../../atoms/toastAtoms";
import { remapPosition } from "../../../core/chapters";
import { listChapters } from "../../../core/database/repositories/chapterRepository";
import { i18n } from "../../../core/i18n";
import type { ServiceContext } from "../../../core/ServiceContext";
import { formatDuration } from "../../../core/time/formatting";
import type { PlayerService } from "./PlayerService";
import { recordPosition } from "./positionHistory";

/** Call before a seek. If it is longer than a skip, its origin enters the history and a toast offers Undo. */
export function offerJumpUndo(
  context: ServiceContext,
  player: PlayerService,
  targetSec: number,
): void {
  const loadedBook = player.getLoadedBook();
  const originSec = player.getPositionSec();
  const distanceSec = Math.abs(targetSec - originSec);
  if (!loadedBook || distanceSec <= context.store.get(settingsAtom).skipSec) {
    return;
  }
  const { book, chapters } = loadedBook;

  async function undoJump(): Promise<void> {
    // A download may have shifted the timeline since the jump.
    const currentChapters = await listChapters(context.database, book.id);
    await player.restorePosition(
      book.id,
      remapPosition(originSec, chapters, currentChapters),
    );
  }

  recordPosition(context, player, "jumpOrigin");
  showToast(context, {
    message: i18n.t(
      targetSec > originSec ? "player:jumpedForward" : "player:jumpedBack",
      { duration: formatDuration(distanceSec) },
    ),
    action: { label: i18n.t("actions.undo"), onPress: undoJump },
  });
}
