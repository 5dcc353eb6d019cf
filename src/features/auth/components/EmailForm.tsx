import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { TextField } from "../../../components/inputs/TextField";
import { authServiceAtom, isSessionExpiredAtom } from "../atoms/authAtoms";
import type { SentCode } from "../services/AuthService";
import { describeRequestError } from "../services/errorMessages";
import { LegalLinks } from "./LegalLinks";
import { SignInLayout } from "./SignInLayout";

interface EmailFormProps {
  email: string;
  onChangeEmail(email: string): void;
  onCodeSent(sentCode: SentCode): void;
}

export function EmailForm({
  email,
  onChangeEmail,
  onCodeSent,
}: EmailFormProps): ReactElement {
  const { t } = useTranslation("auth");
  const auth = useAtomValue(authServiceAtom);
  const isExpired = useAtomValue(isSessionExpiredAtom);
  const request = useMutation({
    mutationFn: auth.requestCode,
    onSuccess: (sentCode) => onCodeSent(sentCode),
  });

  function changeEmail(text: string): void {
    onChangeEmail(text);
    if (request.isError) {
      request.reset();
    }
  }

  function submitEmail(): void {
    if (!request.isPending) {
      request.mutate(email);
    }
  }

  return (
    <SignInLayout
      title={t(isExpired ? "email.expiredTitle" : "email.title")}
      message={t(isExpired ? "email.expiredMessage" : "email.message")}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        label={t("email.label")}
        placeholder={t("email.placeholder")}
        value={email}
        error={request.error && describeRequestError(request.error)}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t("email.submit")}
        loading={request.isPending}
        onPress={submitEmail}
      />
      {!isExpired && <LegalLinks notice={t("email.consent")} />}
    </SignInLayout>
  );
}
