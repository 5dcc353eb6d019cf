import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../../../components/Icon";
import { RowContent } from "../../../components/rows/RowContent";
import { Touchable } from "../../../components/Touchable";
import {
  formatBookPosition,
  formatLocalTime,
} from "../../../core/time/formatting";
import { useClockTimeFormatter } from "../../../hooks/useClockTimeFormatter";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { spacing } from "../../../theme/spacing";
import { useOpenPlayer } from "../hooks/useOpenPlayer";

interface PositionRowProps {
  icon: IconName;
  title: string;
  entry: { bookId: string; positionSec: number; createdAt: string };
  /** A control beside the row's button. */
  children?: ReactNode;
}

/** A saved position. Pressing it seeks there and shows the Player. */
export function PositionRow({
  icon,
  title,
  entry: { bookId, positionSec, createdAt },
  children,
}: PositionRowProps): ReactElement {
  const { t } = useTranslation("library");
  const { clock } = useServiceContext().platform;
  const formatTime = useClockTimeFormatter();
  const openPlayer = useOpenPlayer();

  function seekToEntry(): void {
    openPlayer(async (player) => {
      await player.loadBook(bookId);
      await player.seekToPosition(positionSec);
    });
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={seekToEntry} style={styles.button}>
        <RowContent
          icon={icon}
          title={title}
          description={t("savedPosition", {
            position: formatBookPosition(positionSec),
            date: formatLocalTime(clock, createdAt, "d MMM"),
            time: formatTime(Date.parse(createdAt)),
          })}
        />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    // Aligns the icon of the control with those in the header.
    marginRight: -spacing.md,
  },
  button: { flex: 1 },
});
