import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HEADER_COVER_SIZE } from "../../../components/book/BookHeader";
import { BookListSkeleton } from "../../../components/book/BookListSkeleton";
import { Skeleton, SkeletonGroup } from "../../../components/status/Skeleton";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { FEATURED_COVER_SIZE } from "./FeaturedBooks";

const TITLE_WIDTHS = [120, 96, 132];
const PARAGRAPH_WIDTHS = ["100%", "94%", "58%"] as const;

export function ResultsSkeleton({
  hasCarousel,
}: {
  hasCarousel: boolean;
}): ReactElement {
  return (
    <View style={styles.container}>
      {hasCarousel && (
        <View style={styles.section}>
          <Skeleton width={150} height={12} />
          <View style={styles.carousel}>
            {TITLE_WIDTHS.map((width) => (
              <View key={width} style={styles.lines}>
                <Skeleton
                  width={FEATURED_COVER_SIZE}
                  height={FEATURED_COVER_SIZE}
                  borderRadius={cornerRadius.card}
                />
                <Skeleton width={width} height={14} />
                <Skeleton width={64} height={12} />
              </View>
            ))}
          </View>
        </View>
      )}
      <BookListSkeleton rowCount={8} />
    </View>
  );
}

export function CatalogBookSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.container}>
      <View style={styles.header}>
        <Skeleton
          width={HEADER_COVER_SIZE}
          height={HEADER_COVER_SIZE}
          borderRadius={cornerRadius.card}
        />
        <Skeleton width="56%" height={22} />
        <Skeleton width="40%" height={14} />
      </View>
      <View style={styles.section}>
        <Skeleton height={52} borderRadius={cornerRadius.pill} />
      </View>
      <View style={styles.section}>
        {PARAGRAPH_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={12} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  section: { gap: spacing.md, padding: spacing.lg },
  carousel: { flexDirection: "row", gap: spacing.md },
  lines: { gap: spacing.sm },
  header: { alignItems: "center", gap: spacing.lg, paddingBottom: spacing.lg },
});
