import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isPremiumAtom } from "../../../atoms/premiumAtoms";
import { AppLogo } from "../../../components/AppLogo";
import { Button } from "../../../components/Button";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import { useSignInRedirect } from "../../auth/hooks/useSignInRedirect";
import { BenefitList } from "../components/BenefitList";
import { PlanPicker } from "../components/PlanPicker";
import { RestoreBanner } from "../components/RestoreBanner";
import { SubscribedState } from "../components/SubscribedState";
import { useRestorePurchases } from "../hooks/useRestorePurchases";

/** In a lower viewport, the logo would push the plans out of view. */
const MIN_HEIGHT_WITH_LOGO = 620;

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation("subscription");
  const isPremium = useAtomValue(isPremiumAtom);
  const { isRestoring, restoreMessage, restorePurchases } =
    useRestorePurchases();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  useSignInRedirect();

  if (isPremium) {
    return <SubscribedState />;
  }
  return (
    <StackScreen
      dismissAction="close"
      actions={
        <Button
          compact
          variant="neutralText"
          label={t("restore.shortLabel")}
          loading={isRestoring}
          onPress={restorePurchases}
        />
      }
    >
      {restoreMessage !== null && <RestoreBanner message={restoreMessage} />}
      <ScrollContent
        contentContainerStyle={styles.content}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <View style={styles.introduction}>
          {viewportHeight >= MIN_HEIGHT_WITH_LOGO && <AppLogo size={56} />}
          <Text role="heading" variant="headlineLarge" style={styles.headline}>
            {t("headline")}
          </Text>
          <BenefitList />
        </View>
        <PlanPicker />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: 0 },
  headline: { marginVertical: spacing.xs },
  introduction: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.sm },
});
