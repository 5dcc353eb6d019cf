import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { Banner } from "../../../components/status/Banner";
import { spacing } from "../../../theme/spacing";
import { isSessionExpiredAtom } from "../../auth/atoms/authAtoms";
import { premiumStatusAtom } from "../atoms/subscriptionAtoms";

/** Tells a subscriber what to do when the app cannot check the entitlement. */
export function VerificationBanner(): ReactElement | null {
  const { t } = useTranslation(["subscription", "auth"]);
  const navigation = useNavigation();
  const status = useAtomValue(premiumStatusAtom);
  const isSessionExpired = useAtomValue(isSessionExpiredAtom);

  if (isSessionExpired && status !== "free") {
    return (
      <Banner
        icon="account-alert-outline"
        message={t("unverified.signedOut")}
        action={
          <Button
            compact
            variant="text"
            label={t("auth:signIn")}
            onPress={() => navigation.navigate("SignIn")}
          />
        }
        style={styles.banner}
      />
    );
  }
  return status === "unverified" ? (
    <Banner
      icon="cloud-off-outline"
      message={t("unverified.signedIn")}
      style={styles.banner}
    />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
