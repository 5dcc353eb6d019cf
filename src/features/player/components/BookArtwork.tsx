import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookCover } from "../../../components/book/BookCover";
import { Text } from "../../../components/Text";
import type { Book } from "../../../models/Book";
import { cornerRadius, spacing } from "../../../theme/spacing";

const MIN_COVER_SIZE = 56;
const MAX_COVER_WIDTH_FRACTION = 0.89;

/** The title under a cover that takes the remaining height, and is left out when too little remains. */
export function BookArtwork({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [captionHeight, setCaptionHeight] = useState(0);
  const coverSize = Math.floor(
    Math.min(
      frame.width * MAX_COVER_WIDTH_FRACTION,
      frame.height - captionHeight - spacing.lg,
    ),
  );

  return (
    <View
      style={[styles.frame, { minHeight: captionHeight }]}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      {/* Out of the layout flow, so that the cover's size cannot change the frame that it is measured from. */}
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {coverSize >= MIN_COVER_SIZE && (
          <View style={styles.cover}>
            <BookCover book={book} size={coverSize} />
          </View>
        )}
        <View
          style={styles.caption}
          onLayout={(event) =>
            setCaptionHeight(event.nativeEvent.layout.height)
          }
        >
          <Text
            role="heading"
            variant="headlineMedium"
            align="center"
            numberOfLines={2}
          >
            {book.title}
          </Text>
          <Text color="onSurfaceVariant" align="center" numberOfLines={1}>
            {book.author || t("unknownAuthor")}
          </Text>
        </View>
        <View style={styles.toastSpace} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  content: { alignItems: "center", justifyContent: "center" },
  cover: {
    marginBottom: spacing.lg,
    borderRadius: cornerRadius.card,
    boxShadow: "0 12px 32px rgba(0, 0, 0, 0.25)",
  },
  caption: { alignSelf: "stretch" },
  // Spare height goes below the title first, where a toast then covers nothing.
  toastSpace: { height: spacing.xxl, flexShrink: 1 },
});
