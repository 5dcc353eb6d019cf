import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NavigationRow } from "../../../components/rows/NavigationRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { useSettings } from "../../../hooks/useSettings";
import type { Appearance } from "../../../models/Settings";
import {
  accountEmailAtom,
  isSessionExpiredAtom,
} from "../../auth/atoms/authAtoms";
import { OptionRow } from "./OptionRow";
import { StorageRow } from "./StorageRow";

const APPEARANCES: Appearance[] = ["dark", "light", "system"];

export function AppRows(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const navigation = useNavigation();
  const [settings, changeSettings] = useSettings();
  const email = useAtomValue(accountEmailAtom);
  const isSessionExpired = useAtomValue(isSessionExpiredAtom);

  return (
    <RowGroup>
      <OptionRow
        icon="theme-light-dark"
        title={t("appearance.title")}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`appearance.${value}`),
        }))}
        selectedValue={settings.appearance}
        onSelect={(appearance) => changeSettings({ appearance })}
      />
      <NavigationRow
        icon="account-outline"
        title={t("auth:account.title")}
        description={
          isSessionExpired
            ? t("auth:email.expiredTitle")
            : (email ?? t("signedOut"))
        }
        onPress={() => navigation.navigate("Account")}
      />
      <StorageRow />
      <NavigationRow
        icon="text-box-search-outline"
        title={t("diagnostics.title")}
        value={t(settings.diagnostics ? "on" : "off")}
        onPress={() => navigation.navigate("Diagnostics")}
      />
      <NavigationRow
        icon="information-outline"
        title={t("about.title")}
        onPress={() => navigation.navigate("About")}
      />
    </RowGroup>
  );
}
