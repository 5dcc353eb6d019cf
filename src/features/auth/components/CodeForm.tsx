import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { authServiceAtom } from "../atoms/authAtoms";
import type { SentCode } from "../services/AuthService";
import { describeRequestError } from "../services/errorMessages";
import { CODE_LENGTH } from "../services/signInRules";
import { CodeField } from "./CodeField";
import { ResendButton } from "./ResendButton";
import { SignInLayout } from "./SignInLayout";

interface CodeFormProps {
  sentCode: SentCode;
  onCodeSent(sentCode: SentCode): void;
}

export function CodeForm({
  sentCode: { email, resendAtMs },
  onCodeSent,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation("auth");
  const auth = useAtomValue(authServiceAtom);
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: Error): void =>
    setErrorMessage(describeRequestError(error));

  const verification = useMutation({
    mutationFn: (enteredCode: string) => auth.verifyCode(email, enteredCode),
    onError: showError,
  });
  const resend = useMutation({
    mutationFn: () => auth.requestCode(email),
    onError: showError,
    onSuccess(sentCode) {
      changeCode("");
      onCodeSent(sentCode);
    },
  });

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(t("errors.incomplete_code", { length: CODE_LENGTH }));
    } else if (!verification.isPending) {
      setErrorMessage(null);
      verification.mutate(enteredCode);
    }
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return (
    <SignInLayout
      title={t("code.title")}
      message={t(resend.isSuccess ? "code.resent" : "code.message", {
        length: CODE_LENGTH,
      })}
      email={email}
    >
      <CodeField code={code} error={errorMessage} onChangeCode={changeCode} />
      <View>
        <Button
          label={t("signIn")}
          loading={verification.isPending}
          onPress={() => submitCode(code)}
        />
        <ResendButton
          resendAtMs={resendAtMs}
          isSending={resend.isPending}
          onPress={resend.mutate}
        />
      </View>
    </SignInLayout>
  );
}
