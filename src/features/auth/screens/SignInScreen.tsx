import {
  useFocusEffect,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, useCallback, useState } from "react";

import { StackScreen } from "../../../components/layout/StackScreen";
import { accountEmailAtom, isSignedInAtom } from "../atoms/authAtoms";
import { CodeForm } from "../components/CodeForm";
import { EmailForm } from "../components/EmailForm";
import type { SentCode } from "../services/AuthService";

/** Asks for the address, then for the emailed code, then returns to the screen that opened it. */
export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useAtomValue(isSignedInAtom);
  const [email, setEmail] = useState(useAtomValue(accountEmailAtom) ?? "");
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  // Back leads from the code to the address, so that a typing mistake can be corrected.
  usePreventRemove(sentCode !== null && !isSignedIn, () => setSentCode(null));

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) {
        navigation.goBack();
      }
    }, [isSignedIn, navigation]),
  );

  return (
    <StackScreen>
      {sentCode ? (
        <CodeForm sentCode={sentCode} onCodeSent={setSentCode} />
      ) : (
        <EmailForm
          email={email}
          onChangeEmail={setEmail}
          onCodeSent={setSentCode}
        />
      )}
    </StackScreen>
  );
}
