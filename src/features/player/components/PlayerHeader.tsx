import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { MenuSheet } from "../../../components/sheets/MenuSheet";
import type { Book } from "../../../models/Book";
import { spacing } from "../../../theme/spacing";
import { OutputChip } from "./OutputChip";
import { VolumeSheet } from "./sheets/VolumeSheet";

export function PlayerHeader({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation(["player", "common"]);
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<"menu" | "volume" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t("closePlayer")}
        iconSize={28}
        onPress={navigation.goBack}
      />
      <OutputChip />
      <IconButton
        icon="dots-vertical"
        label={t("common:actions.moreOptions")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet
          title={book.title}
          onDismiss={closeSheet}
          items={[
            {
              icon: "volume-medium",
              title: t("volume.title"),
              onPress: () => setOpenSheet("volume"),
            },
            {
              icon: "bookmark-multiple-outline",
              title: t("menu.bookDetail"),
              onPress: () =>
                navigation.navigate("BookDetail", { bookId: book.id }),
            },
            {
              icon: "tune-variant",
              title: t("menu.playbackSettings"),
              onPress: () => navigation.navigate("PlaybackSettings"),
            },
          ]}
        />
      )}
      {openSheet === "volume" && <VolumeSheet onDismiss={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    padding: spacing.xs,
    paddingTop: spacing.sm,
  },
});
