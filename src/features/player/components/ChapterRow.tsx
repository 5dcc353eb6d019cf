import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatRoundedDuration } from "../../../core/time/formatting";
import { useFontScale } from "../../../hooks/useFontScale";
import type { Chapter } from "../../../models/Chapter";
import { spacing } from "../../../theme/spacing";
import { TYPESCALE } from "../../../theme/typography";

const TITLE_LINE_COUNT = 2;

interface ChapterRowProps {
  chapter: Chapter;
  isCurrent: boolean;
  /** Pass a stable function, so that unchanged rows skip rendering. */
  onPress(chapter: Chapter): void;
}

/** Every row has this height, so a list can scroll to any chapter without measuring. */
export function useChapterRowHeight(): number {
  const fontScale = useFontScale();
  return (
    Math.ceil(TITLE_LINE_COUNT * TYPESCALE.bodyLarge.lineHeight * fontScale) +
    spacing.md
  );
}

export const ChapterRow = memo(
  ({ chapter, isCurrent, onPress }: ChapterRowProps): ReactElement => {
    const { t } = useTranslation("player");
    const minHeight = useChapterRowHeight();
    const { title, isAvailable } = chapter;
    const number = chapter.index + 1;
    const duration = formatRoundedDuration(chapter.durationSec);
    const detailColor = isCurrent ? "primary" : "onSurfaceVariant";

    return (
      <Touchable
        aria-label={t(
          isAvailable ? "chapters.row" : "chapters.unavailableRow",
          {
            number,
            title,
            duration,
          },
        )}
        aria-selected={isCurrent}
        onPress={() => onPress(chapter)}
        style={[styles.row, { minHeight }]}
      >
        <Text tabular color={detailColor} style={styles.number}>
          {number}
        </Text>
        <Text
          variant={isCurrent ? "titleMedium" : "bodyLarge"}
          color={isAvailable && !isCurrent ? "onSurface" : detailColor}
          numberOfLines={TITLE_LINE_COUNT}
          style={styles.title}
        >
          {title}
        </Text>
        {!isAvailable && <Icon name="cloud-download-outline" size={18} />}
        <Text tabular variant="bodySmall" color={detailColor}>
          {duration}
        </Text>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  number: { minWidth: 22 },
  title: { flex: 1 },
});
