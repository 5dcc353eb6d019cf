import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookCover } from "../../../components/book/BookCover";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { useFontScale } from "../../../hooks/useFontScale";
import type { BookWithChapters } from "../../../models/Book";
import { MIN_TOUCH_TARGET, spacing } from "../../../theme/spacing";
import { DownloadStatusLine } from "../../downloads/components/DownloadStatusLine";
import { useBookDownload } from "../../downloads/hooks/useBookDownload";
import {
  currentChapterAtom,
  playbackStateAtom,
} from "../../player/atoms/playerAtoms";
import { usePlayerCommand } from "../../player/hooks/usePlayerCommand";
import { useOpenPlayer } from "../hooks/useOpenPlayer";
import type { BookAction } from "./BookActionSheets";
import { LiveBookProgress } from "./BookProgress";
import { SwipeableBook } from "./SwipeableBook";

const COVER_SIZE = 112;
const NARROW_COVER_SIZE = 76;
const NARROW_CARD_WIDTH = 320;

interface ContinueCardProps extends BookWithChapters {
  onAction(action: BookAction): void;
}

function PlayButton({ title }: { title: string }): ReactElement {
  const { t } = useTranslation("library");
  const { isPlaying } = useAtomValue(playbackStateAtom);
  const runCommand = usePlayerCommand();
  const openPlayer = useOpenPlayer();

  return (
    <View style={styles.playButton}>
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        iconSize={28}
        color="onPrimary"
        backgroundColor="primary"
        label={t(isPlaying ? "pauseBook" : "continueBook", { title })}
        onPress={() =>
          isPlaying
            ? runCommand((player) => player.pausePlayback())
            : openPlayer((player) => player.startPlayback())
        }
      />
    </View>
  );
}

/** The loaded book, at the top of the Library. */
export function ContinueCard({
  book,
  chapters,
  onAction,
}: ContinueCardProps): ReactElement {
  const { t } = useTranslation("library");
  const { isPlaying } = useAtomValue(playbackStateAtom);
  const chapterIndex = useAtomValue(currentChapterAtom)?.index ?? 0;
  const download = useBookDownload(book.id);
  const [cardWidth, setCardWidth] = useState(Infinity);
  const isNarrow = cardWidth < NARROW_CARD_WIDTH * useFontScale();
  const progress = (
    <View style={styles.progress}>
      <LiveBookProgress durationSec={book.durationSec} layout="column" />
    </View>
  );

  return (
    <SwipeableBook
      // The player's copy keeps its `finishedAt` after a finished book is started again.
      book={{ ...book, finishedAt: null }}
      overlay={<PlayButton title={book.title} />}
      onAction={onAction}
    >
      <Card
        style={styles.card}
        onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
      >
        <View style={styles.row}>
          <BookCover
            book={book}
            size={isNarrow ? NARROW_COVER_SIZE : COVER_SIZE}
          />
          <View style={styles.labels}>
            <Text variant="labelMedium" color="primary">
              {t(isPlaying ? "nowPlaying" : "continueListening")}
            </Text>
            <Text variant="headlineSmall" numberOfLines={2}>
              {book.title}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t("chapterOfCount", {
                number: chapterIndex + 1,
                total: chapters.length,
              })}
            </Text>
            {download && <DownloadStatusLine download={download} />}
            {!isNarrow && progress}
          </View>
        </View>
        {isNarrow && progress}
      </Card>
    </SwipeableBook>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginHorizontal: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  labels: { flex: 1, gap: 2 },
  progress: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_TARGET,
    marginRight: MIN_TOUCH_TARGET + spacing.md,
  },
  playButton: {
    position: "absolute",
    right: spacing.lg * 2,
    bottom: spacing.lg,
  },
});
