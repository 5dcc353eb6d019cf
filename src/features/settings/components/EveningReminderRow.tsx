import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { showToast } from "../../../atoms/toastAtoms";
import { SwitchRow } from "../../../components/rows/SwitchRow";
import { useRunAction } from "../../../hooks/useRunAction";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { useSettings } from "../../../hooks/useSettings";

export function EveningReminderRow(): ReactElement {
  const { t } = useTranslation("settings");
  const context = useServiceContext();
  const runAction = useRunAction();
  const [settings, changeSettings] = useSettings();

  async function requestPermission(): Promise<void> {
    if (!(await context.platform.notificationScheduler.requestPermission())) {
      showToast(context, {
        message: t("sleep.notificationsBlocked"),
        action: {
          label: t("sleep.openSystemSettings"),
          onPress: () => Linking.openSettings(),
        },
      });
    }
  }

  function changeReminder(eveningReminder: boolean): void {
    changeSettings({ eveningReminder });
    if (eveningReminder) {
      runAction(requestPermission());
    }
  }

  return (
    <SwitchRow
      icon="bell-outline"
      title={t("sleep.eveningReminder")}
      value={settings.eveningReminder}
      onValueChange={changeReminder}
    />
  );
}
