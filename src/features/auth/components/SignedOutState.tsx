import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/status/EmptyState";
import { useRunAction } from "../../../hooks/useRunAction";
import { authServiceAtom, isSessionExpiredAtom } from "../atoms/authAtoms";

export function SignedOutState(): ReactElement {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const auth = useAtomValue(authServiceAtom);
  const isExpired = useAtomValue(isSessionExpiredAtom);
  const runAction = useRunAction();

  return (
    <EmptyState
      image="account-outline"
      title={t(isExpired ? "email.expiredTitle" : "account.signedOutTitle")}
      message={t(
        isExpired ? "email.expiredMessage" : "account.signedOutMessage",
      )}
    >
      <Button
        label={t("signIn")}
        onPress={() => navigation.navigate("SignIn")}
      />
      {isExpired && (
        <Button
          variant="tonal"
          label={t("account.signOut.label")}
          onPress={() => runAction(auth.signOut())}
        />
      )}
    </EmptyState>
  );
}
