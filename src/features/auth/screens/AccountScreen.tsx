import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { accountEmailAtom, isSignedInAtom } from "../atoms/authAtoms";
import { AccountDetails } from "../components/AccountDetails";
import { SignedOutState } from "../components/SignedOutState";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const email = useAtomValue(accountEmailAtom);
  const isSignedIn = useAtomValue(isSignedInAtom);

  return (
    <StackScreen title={t("account.title")}>
      <ScrollContent>
        {isSignedIn && email !== null ? (
          <AccountDetails email={email} />
        ) : (
          <SignedOutState />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
