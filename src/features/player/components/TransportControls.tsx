import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import type { Chapter } from "../../../models/Chapter";
import { spacing } from "../../../theme/spacing";
import { usePlayerCommand } from "../hooks/usePlayerCommand";
import {
  getNextChapterStartSec,
  getPreviousChapterStartSec,
} from "../services/chapterNavigation";
import { PlayPauseButton } from "./PlayPauseButton";
import { SkipButton } from "./SkipButton";

const SKIP_ICON_SIZE = 40;

interface TransportControlsProps {
  chapters: Chapter[];
  chapter: Chapter;
}

export function TransportControls({
  chapters,
  chapter,
}: TransportControlsProps): ReactElement {
  const { t } = useTranslation("player");
  const runCommand = usePlayerCommand();

  function seekToChapter(getStartSec: typeof getNextChapterStartSec): void {
    runCommand((player) =>
      player.seekToPosition(getStartSec(chapters, player.getPositionSec())),
    );
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="skip-previous"
        label={t("chapters.previous")}
        iconSize={28}
        color="onSurfaceVariant"
        onPress={() => seekToChapter(getPreviousChapterStartSec)}
      />
      <SkipButton direction="back" iconSize={SKIP_ICON_SIZE} />
      <PlayPauseButton
        size={96}
        iconSize={52}
        color="onPrimary"
        backgroundColor="primary"
      />
      <SkipButton direction="forward" iconSize={SKIP_ICON_SIZE} />
      <IconButton
        icon="skip-next"
        label={t("chapters.next")}
        iconSize={28}
        color="onSurfaceVariant"
        disabled={chapter.index === chapters.length - 1}
        onPress={() => seekToChapter(getNextChapterStartSec)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    // On a narrow phone the five buttons need the screen's margins to stay apart.
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
});
