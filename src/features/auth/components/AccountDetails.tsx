import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { showToast } from "../../../atoms/toastAtoms";
import { ActionRow } from "../../../components/rows/ActionRow";
import { Footnote } from "../../../components/rows/Footnote";
import { RowContent } from "../../../components/rows/RowContent";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SectionTitle } from "../../../components/rows/SectionTitle";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { hasErrorCode } from "../../../core/api/ApiError";
import { useRunAction } from "../../../hooks/useRunAction";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { spacing } from "../../../theme/spacing";
import { authServiceAtom } from "../atoms/authAtoms";
import { describeRequestError } from "../services/errorMessages";

export function AccountDetails({ email }: { email: string }): ReactElement {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const context = useServiceContext();
  const auth = useAtomValue(authServiceAtom);
  const runAction = useRunAction();
  const [action, setAction] = useState<"signOut" | "delete" | null>(null);

  const deletion = useMutation({
    mutationFn: auth.deleteAccount,
    onSuccess: () => showToast(context, { message: t("account.delete.done") }),
    onError(error) {
      if (hasErrorCode(error, "unauthorized") && navigation.isFocused()) {
        navigation.navigate("SignIn");
      } else {
        showToast(context, { message: describeRequestError(error) });
      }
    },
  });

  return (
    <>
      <SectionTitle isFirst>{t("account.signedInAs")}</SectionTitle>
      <View style={styles.groups}>
        <RowGroup>
          <RowContent icon="email-outline" title={email} />
        </RowGroup>
        <RowGroup>
          <ActionRow
            icon="logout"
            title={t("account.signOut.label")}
            onPress={() => setAction("signOut")}
          />
          <ActionRow
            destructive
            icon="trash-can-outline"
            title={t("account.delete.label")}
            loading={deletion.isPending}
            onPress={() => setAction("delete")}
          />
        </RowGroup>
      </View>
      <Footnote>{t("account.note")}</Footnote>
      {action !== null && (
        <ConfirmSheet
          title={t(`account.${action}.title`)}
          message={t(`account.${action}.message`)}
          confirmLabel={t(`account.${action}.label`)}
          onConfirm={() =>
            action === "delete" ? deletion.mutate() : runAction(auth.signOut())
          }
          onDismiss={() => setAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.xl },
});
