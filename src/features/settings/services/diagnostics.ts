import { Platform, Share } from "react-native";

import { updateSettings } from "../../../atoms/settingsAtoms";
import { APP_VERSION } from "../../../core/appVersion";
import { deleteLogEntries } from "../../../core/database/repositories/logRepository";
import { i18n } from "../../../core/i18n";
import type { ServiceContext } from "../../../core/ServiceContext";
import type { LogEntry } from "../../../models/LogEntry";

export const LOG_QUERY_KEY = ["logEntries"];

export async function clearLog({
  database,
  queryClient,
}: ServiceContext): Promise<void> {
  await deleteLogEntries(database);
  await queryClient.invalidateQueries({ queryKey: LOG_QUERY_KEY });
}

/** Opting out stops the logger before it clears the log, so that no entry is written in between. */
export async function setDiagnosticsEnabled(
  context: ServiceContext,
  isEnabled: boolean,
): Promise<void> {
  await updateSettings(context, { diagnostics: isEnabled });
  if (!isEnabled) {
    await clearLog(context);
  }
}

/** Opens the system's share sheet with `entries` as plain text. */
export async function shareLog(entries: LogEntry[]): Promise<void> {
  const lines = [
    `Dozemark ${APP_VERSION}, ${Platform.OS} ${Platform.Version}`,
    ...entries.map(({ at, event, detail }) =>
      `${at} ${event} ${detail}`.trim(),
    ),
  ];
  await Share.share({
    title: i18n.t("settings:diagnostics.shareTitle"),
    message: lines.join("\n"),
  });
}
