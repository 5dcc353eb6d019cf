import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { Chapter } from "../../../models/Chapter";
import { spacing } from "../../../theme/spacing";
import { ChapterSheet } from "./sheets/ChapterSheet";

interface ChapterButtonProps {
  chapters: Chapter[];
  chapter: Chapter;
}

/** Names the current chapter and opens the chapter list. */
export function ChapterButton({
  chapters,
  chapter: { index, title },
}: ChapterButtonProps): ReactElement {
  const { t } = useTranslation("player");
  const [isSheetOpen, setSheetOpen] = useState(false);
  const hasOwnNumber = /\d/.test(title);
  const numberedTitle = hasOwnNumber
    ? title
    : t("chapters.numberedTitle", { number: index + 1, title });

  return (
    <>
      <Touchable
        aria-label={t("chapters.label", { title: numberedTitle })}
        onPress={() => setSheetOpen(true)}
        style={styles.button}
      >
        <Icon name="format-list-bulleted" size={20} />
        <Text variant="titleSmall" numberOfLines={1} style={styles.title}>
          {numberedTitle}
        </Text>
        <Icon name="chevron-right" size={20} />
      </Touchable>
      {isSheetOpen && (
        <ChapterSheet
          chapters={chapters}
          currentIndex={index}
          onDismiss={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
});
