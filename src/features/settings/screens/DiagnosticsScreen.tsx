import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { StackScreen } from "../../../components/layout/StackScreen";
import { ActionRow } from "../../../components/rows/ActionRow";
import { Footnote } from "../../../components/rows/Footnote";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SectionTitle } from "../../../components/rows/SectionTitle";
import { SwitchRow } from "../../../components/rows/SwitchRow";
import { EmptyState } from "../../../components/status/EmptyState";
import { LoadErrorState } from "../../../components/status/LoadErrorState";
import { listLogEntries } from "../../../core/database/repositories/logRepository";
import { useRunAction } from "../../../hooks/useRunAction";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { LogEntry } from "../../../models/LogEntry";
import { spacing } from "../../../theme/spacing";
import { LogEntryRow } from "../components/LogEntryRow";
import {
  clearLog,
  LOG_QUERY_KEY,
  setDiagnosticsEnabled,
  shareLog,
} from "../services/diagnostics";

export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const { database } = useServiceContext();
  const {
    data: entries = [],
    status,
    refetch,
  } = useQuery({
    queryKey: LOG_QUERY_KEY,
    queryFn: () => listLogEntries(database),
  });
  const emptyState = useAtomValue(userSettingsAtom).diagnostics
    ? "empty"
    : "disabled";
  const emptyContentByStatus = {
    pending: null,
    error: (
      <LoadErrorState title={t("diagnostics.loadFailed")} onRetry={refetch} />
    ),
    success: (
      <EmptyState
        image="text-box-outline"
        title={t(`diagnostics.${emptyState}.title`)}
        message={t(`diagnostics.${emptyState}.message`)}
      />
    ),
  };

  return (
    <StackScreen title={t("diagnostics.title")}>
      <FlatList
        data={entries}
        renderItem={({ item }) => <LogEntryRow {...item} />}
        ListHeaderComponent={<LogControls entries={entries} />}
        ListEmptyComponent={emptyContentByStatus[status]}
        contentContainerStyle={styles.content}
      />
    </StackScreen>
  );
}

function LogControls({ entries }: { entries: LogEntry[] }): ReactElement {
  const { t } = useTranslation("settings");
  const context = useServiceContext();
  const runAction = useRunAction();
  const { diagnostics } = useAtomValue(userSettingsAtom);
  const hasEntries = entries.length > 0;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="text-box-search-outline"
          title={t("diagnostics.keepLog")}
          value={diagnostics}
          onValueChange={(isEnabled) =>
            runAction(setDiagnosticsEnabled(context, isEnabled))
          }
        />
        {hasEntries && (
          <ActionRow
            icon="export-variant"
            title={t("diagnostics.share")}
            onPress={() => runAction(shareLog(entries))}
          />
        )}
        {hasEntries && (
          <ActionRow
            icon="eraser"
            title={t("diagnostics.erase")}
            onPress={() => runAction(clearLog(context))}
          />
        )}
      </RowGroup>
      <Footnote>{t("diagnostics.note")}</Footnote>
      {hasEntries && (
        <SectionTitle>{t("diagnostics.recentEvents")}</SectionTitle>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: 0 },
});
