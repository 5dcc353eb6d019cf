import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { isSignedInAtom } from "../../auth/atoms/authAtoms";
import { subscriptionServiceAtom } from "../atoms/subscriptionAtoms";
import { describeBillingError } from "../services/errorMessages";

interface RestoreAction {
  isRestoring: boolean;
  /** Describes the outcome of the last attempt. */
  restoreMessage: string | null;
  /** Opens sign-in instead when the listener is signed out. */
  restorePurchases(): void;
}

export function useRestorePurchases(): RestoreAction {
  const { t } = useTranslation("subscription");
  const navigation = useNavigation();
  const isSignedIn = useAtomValue(isSignedInAtom);
  const restore = useMutation({
    mutationFn: useAtomValue(subscriptionServiceAtom).restorePurchases,
  });

  return {
    isRestoring: restore.isPending,
    restoreMessage: restore.isSuccess
      ? t(restore.data ? "restore.restored" : "restore.nothingFound")
      : restore.error && describeBillingError(restore.error),
    restorePurchases: () =>
      isSignedIn ? restore.mutate() : navigation.navigate("SignIn"),
  };
}
