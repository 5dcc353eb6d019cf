import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { spacing } from "../../../theme/spacing";

const DOCUMENT_IDS = ["terms", "privacy"] as const;

/** The small print under a form: `notice`, then links to the terms and the privacy policy. */
export function LegalLinks({ notice }: { notice: string }): ReactElement {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();

  return (
    <View>
      <Text variant="bodySmall" color="onSurfaceVariant" align="center">
        {notice}
      </Text>
      <View style={styles.links}>
        {DOCUMENT_IDS.map((documentId) => (
          <Touchable
            key={documentId}
            role="link"
            onPress={() => navigation.navigate("LegalDocument", { documentId })}
            style={styles.link}
          >
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              style={styles.label}
            >
              {t(`legal.${documentId}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", justifyContent: "center" },
  link: { justifyContent: "center", paddingHorizontal: spacing.sm },
  label: { textDecorationLine: "underline" },
});
