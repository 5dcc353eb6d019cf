import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../atoms/toastAtoms";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { isSignedInAtom } from "../../auth/atoms/authAtoms";
import { subscriptionServiceAtom } from "../atoms/subscriptionAtoms";
import { describeBillingError } from "../services/errorMessages";

interface RestoreAction {
  isRestoring: boolean;
  /** Reports the outcome in a toast. Opens sign-in instead when the listener is signed out. */
  restorePurchases(): void;
}

export function useRestorePurchases(): RestoreAction {
  const { t } = useTranslation("subscription");
  const navigation = useNavigation();
  const context = useServiceContext();
  const isSignedIn = useAtomValue(isSignedInAtom);
  const { isPending, mutate } = useMutation({
    mutationFn: useAtomValue(subscriptionServiceAtom).restorePurchases,
    onSuccess: (isRestored) =>
      showToast(context, {
        message: t(isRestored ? "restore.restored" : "restore.nothingFound"),
      }),
    onError(error) {
      const message = describeBillingError(error);
      if (message !== null) {
        showToast(context, { message });
      }
    },
  });

  return {
    isRestoring: isPending,
    restorePurchases: () =>
      isSignedIn ? mutate() : navigation.navigate("SignIn"),
  };
}
