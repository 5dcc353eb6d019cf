import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { BookCover } from "../../../components/book/BookCover";
import { ProgressBar } from "../../../components/status/ProgressBar";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { getChapterEndSec } from "../../../core/chapters";
import { useEntryFraction } from "../../../hooks/useEntryFraction";
import type { Book } from "../../../models/Book";
import type { Chapter } from "../../../models/Chapter";
import { cornerRadius, spacing } from "../../../theme/spacing";
import {
  currentChapterAtom,
  displayedPositionSecAtom,
  loadedBookAtom,
  speedAtom,
} from "../atoms/playerAtoms";
import { useStopSummary } from "../hooks/useStopSummary";
import { formatTimeLeft } from "../services/listeningTime";
import { PlayPauseButton } from "./PlayPauseButton";
import { SkipButton } from "./SkipButton";

const COVER_SIZE = 44;
const ENTRY_OFFSET = 32;

export function MiniPlayer(): ReactElement | null {
  const book = useAtomValue(loadedBookAtom)?.book;
  const chapter = useAtomValue(currentChapterAtom);
  // The key replays the entry animation for each book.
  return book && chapter ? (
    <MiniPlayerBar key={book.id} book={book} chapter={chapter} />
  ) : null;
}

function MiniPlayerBar({
  book,
  chapter,
}: {
  book: Book;
  chapter: Chapter;
}): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const stopSummary = useStopSummary();
  const entryFraction = useEntryFraction();
  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryFraction.get(),
    transform: [{ translateY: (1 - entryFraction.get()) * ENTRY_OFFSET }],
  }));

  return (
    <Animated.View
      style={[
        styles.bar,
        { backgroundColor: colors.elevation.level2 },
        entryStyle,
      ]}
    >
      <Touchable
        aria-label={t("openPlayer", { title: book.title })}
        accessibilityHint={stopSummary ?? undefined}
        onPress={() => navigation.navigate("Player")}
        style={styles.book}
      >
        <BookCover book={book} size={COVER_SIZE} />
        <View style={styles.labels}>
          <Text variant="titleSmall" numberOfLines={1}>
            {book.title}
          </Text>
          <Text
            variant="bodySmall"
            color={stopSummary === null ? "onSurfaceVariant" : "primary"}
            numberOfLines={1}
          >
            {stopSummary ?? <ChapterTimeLeft chapter={chapter} />}
          </Text>
        </View>
      </Touchable>
      <SkipButton direction="back" iconSize={26} color="onSurfaceVariant" />
      <PlayPauseButton size={56} iconSize={34} />
      <ChapterProgress chapter={chapter} />
    </Animated.View>
  );
}

function ChapterTimeLeft({ chapter }: { chapter: Chapter }): string {
  const { t } = useTranslation("player");
  const positionSec = useAtomValue(displayedPositionSecAtom);
  const speed = useAtomValue(speedAtom);
  return t("chapters.progress", {
    number: chapter.index + 1,
    timeLeft: formatTimeLeft(positionSec, getChapterEndSec(chapter), speed),
  });
}

function ChapterProgress({ chapter }: { chapter: Chapter }): ReactElement {
  const positionSec = useAtomValue(displayedPositionSecAtom);
  return (
    <ProgressBar
      fraction={(positionSec - chapter.startSec) / chapter.durationSec}
      style={styles.progress}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.sm,
    borderRadius: cornerRadius.card,
    overflow: "hidden",
  },
  book: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  labels: { flex: 1 },
  progress: { position: "absolute", bottom: 0, width: "100%", height: 2 },
});
