import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useState } from "react";

import { isPremiumAtom } from "../../src/atoms/premiumAtoms";
import { hasErrorCode } from "../../src/core/api/ApiError";
import {
  accountEmailAtom,
  isSignedInAtom,
} from "../../src/features/auth/atoms/authAtoms";
import {
  expirePremium,
  expireTokens,
  fetchEmailedCode,
} from "../developmentApi";
import { setPremiumOverride } from "../fakes/fakeBilling";
import { setPremium } from "../samples/premium";
import { signInTestAccount, TEST_EMAIL } from "../samples/testLogin";
import {
  PanelButton,
  PanelCheckbox,
  PanelReadout,
  PanelSection,
  type SectionProps,
} from "./controls";

/** Reads the development server's mailbox whenever the app has requested a code. */
function LatestCode({ preview }: SectionProps): ReactElement {
  const [text, setText] = useState("No sign-in code yet");

  useEffect(
    () =>
      preview.platform.apiTransport.addListener("codeSent", ({ email }) => {
        fetchEmailedCode(preview.auth.apiClient, email).then(
          ({ code }) => setText(`Code emailed to ${email}: ${code}`),
          (error: unknown) => setText(String(error)),
        );
      }),
    [preview],
  );

  return <PanelReadout label="Inbox">{text}</PanelReadout>;
}

export function AccountSection({ preview }: SectionProps): ReactElement {
  const { auth, platform } = preview;
  const { store } = preview.context;
  const isPremium = useAtomValue(isPremiumAtom);
  const isSignedIn = useAtomValue(isSignedInAtom);
  const [isRefusing, setRefusing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Signing out ends Premium from the checkbox, as it ends a purchased one.
  useEffect(
    () =>
      store.sub(accountEmailAtom, () => {
        if (store.get(accountEmailAtom) === null) {
          void setPremiumOverride(platform.secureStorage, null);
        }
      }),
    [platform, store],
  );

  function reportOutcome(request: Promise<unknown>): Promise<void> {
    return request.then(
      () => setErrorMessage(null),
      (error: unknown) =>
        setErrorMessage(
          hasErrorCode(error, "unauthorized")
            ? "Sign in first."
            : String(error),
        ),
    );
  }

  async function endSubscription(): Promise<void> {
    await setPremium(preview, false);
    if (isSignedIn) {
      await expirePremium(auth.apiClient);
    }
  }

  function setPurchasesRefused(checked: boolean): void {
    setRefusing(checked);
    platform.setPurchaseError(checked ? "refused" : null);
  }

  return (
    <PanelSection title="Account">
      <PanelCheckbox
        label="Premium"
        checked={isPremium}
        onChange={(checked) =>
          reportOutcome(checked ? setPremium(preview, true) : endSubscription())
        }
      />
      <PanelCheckbox
        label="Store refuses purchases"
        checked={isRefusing}
        onChange={setPurchasesRefused}
      />
      <PanelButton
        label={`Sign in as ${TEST_EMAIL}`}
        onClick={() => reportOutcome(signInTestAccount(preview))}
      />
      <PanelButton
        label="Expire the token"
        onClick={() => reportOutcome(expireTokens(auth.apiClient))}
      />
      <PanelButton
        label="Expire Premium"
        onClick={() => reportOutcome(endSubscription())}
      />
      <LatestCode preview={preview} />
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
    </PanelSection>
  );
}
