import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/spacing";
import { Skeleton, SkeletonGroup } from "../status/Skeleton";
import { ROW_COVER_SIZE } from "./BookRowContent";

export function BookListSkeleton({
  rowCount,
}: {
  rowCount: number;
}): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={ROW_COVER_SIZE} height={ROW_COVER_SIZE} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? "80%" : "62%"} height={16} />
            <Skeleton width="48%" height={12} />
            <Skeleton width="32%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
