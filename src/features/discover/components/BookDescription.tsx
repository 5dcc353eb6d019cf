import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { spacing } from "../../../theme/spacing";

const MAX_UNCOLLAPSED_LENGTH = 240;
const EXCERPT_LENGTH = 160;

/** One paragraph that ends on a whole word, in languages that separate words with spaces. */
function createExcerpt(description: string): string {
  return [...description.replace(/\s+/g, " ")]
    .slice(0, EXCERPT_LENGTH)
    .join("")
    .replace(/[.,;:]? \S{0,20}$/, "");
}

export function BookDescription({
  description,
}: {
  description: string;
}): ReactElement {
  const { t } = useTranslation("discover");
  const [isExpanded, setExpanded] = useState(false);

  if (description.length <= MAX_UNCOLLAPSED_LENGTH) {
    return (
      <Text color="onSurfaceVariant" style={styles.description}>
        {description}
      </Text>
    );
  }
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setExpanded(!isExpanded)}
      style={styles.description}
    >
      <Text color="onSurfaceVariant">
        {isExpanded ? `${description} ` : `${createExcerpt(description)}… `}
        <Text variant="titleSmall" color="primary">
          {t(isExpanded ? "book.less" : "book.more")}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: spacing.lg },
});
