import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookCover } from "../../../components/book/BookCover";
import { spacing } from "../../../theme/spacing";

const CENTER_COVER_SIZE = 128;
const SIDE_COVER_SIZE = 84;

/** Three overlapping covers. */
export function CatalogIllustration(): ReactElement {
  const { t } = useTranslation("discover");
  const covers = t("signedOut.covers", { returnObjects: true });
  return (
    <View style={styles.row}>
      <View style={styles.left}>
        <BookCover book={covers.left} size={SIDE_COVER_SIZE} />
      </View>
      <View style={styles.center}>
        <BookCover book={covers.center} size={CENTER_COVER_SIZE} />
      </View>
      <View style={styles.right}>
        <BookCover book={covers.right} size={SIDE_COVER_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginBottom: spacing.md,
  },
  left: { transform: [{ rotate: "-9deg" }] },
  center: { zIndex: 1, marginHorizontal: -spacing.sm },
  right: { transform: [{ rotate: "9deg" }] },
});
