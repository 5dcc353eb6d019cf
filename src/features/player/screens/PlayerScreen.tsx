import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../../../components/Icon";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { useToastOffset } from "../../../hooks/useToastOffset";
import { spacing } from "../../../theme/spacing";
import { currentChapterAtom, loadedBookAtom } from "../atoms/playerAtoms";
import { BookArtwork } from "../components/BookArtwork";
import { BookmarkAction } from "../components/BookmarkAction";
import { ChapterButton } from "../components/ChapterButton";
import {
  ChapterScrubber,
  type PositionSpan,
} from "../components/ChapterScrubber";
import { EmptyPlayer } from "../components/EmptyPlayer";
import { PlaybackNotice } from "../components/PlaybackNotice";
import { PlayerAction } from "../components/PlayerAction";
import { PlayerBackdrop } from "../components/PlayerBackdrop";
import { PlayerHeader } from "../components/PlayerHeader";
import { SpeedAction } from "../components/SpeedAction";
import { TransportControls } from "../components/TransportControls";

/** Lowers a toast into the padding above the chapter's name. */
const TOAST_OVERLAP = 26;

/** The parts that other features contribute. */
interface PlayerScreenProps {
  reminder: ReactNode;
  timerAction: ReactNode;
  highlightedSpan: PositionSpan | null;
}

export function PlayerScreen({
  reminder,
  timerAction,
  highlightedSpan,
}: PlayerScreenProps): ReactElement {
  const { t } = useTranslation("player");
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const loadedBook = useAtomValue(loadedBookAtom);
  const chapter = useAtomValue(currentChapterAtom);
  const [controlsHeight, setControlsHeight] = useState(0);
  useToastOffset(Math.max(0, controlsHeight - TOAST_OVERLAP));

  if (!loadedBook || !chapter) {
    return <EmptyPlayer />;
  }
  const { book, chapters } = loadedBook;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <PlayerBackdrop book={book} />
      <PlayerHeader book={book} />
      <ScrollContent
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <PlaybackNotice bookId={book.id} />
        {reminder}
        <BookArtwork book={book} />
        <View
          style={styles.controls}
          onLayout={(event) =>
            setControlsHeight(event.nativeEvent.layout.height)
          }
        >
          <ChapterButton chapters={chapters} chapter={chapter} />
          <ChapterScrubber
            chapters={chapters}
            chapter={chapter}
            highlightedSpan={highlightedSpan}
          />
          <TransportControls chapters={chapters} chapter={chapter} />
          <View style={styles.actions}>
            <View style={styles.actionPair}>
              <SpeedAction />
              {timerAction}
            </View>
            <View style={styles.actionPair}>
              <BookmarkAction bookId={book.id} />
              <PlayerAction
                caption={t("bedside.caption")}
                label={t("bedside.label")}
                onPress={() => navigation.navigate("Bedside")}
              >
                <Icon name="bed-outline" color="onSurface" />
              </PlayerAction>
            </View>
          </View>
        </View>
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  // The chapter button's own padding separates it from the title.
  controls: { marginTop: -spacing.lg },
  actions: { flexDirection: "row", flexWrap: "wrap" },
  // Under large text, the four actions wrap into two rows of two.
  actionPair: { flexGrow: 1, flexDirection: "row" },
});
