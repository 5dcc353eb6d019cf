import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { EmptyState } from "../../../components/status/EmptyState";
import { LoadErrorState } from "../../../components/status/LoadErrorState";
import { useNightDetail } from "../hooks/nightQueries";
import type { NightDetail } from "../services/nightDetail";

interface NightLoaderProps {
  nightId: string;
  children(detail: NightDetail): ReactElement;
}

/** Renders a screen about one night once it has loaded, and otherwise its error or missing state. */
export function NightLoader({
  nightId,
  children,
}: NightLoaderProps): ReactElement {
  const { t } = useTranslation("sleep");
  const { data: detail, isError, refetch } = useNightDetail(nightId);
  if (detail) {
    return children(detail);
  }

  return (
    <StackScreen>
      <ScrollContent>
        {isError && (
          <LoadErrorState title={t("loadFailed")} onRetry={refetch} />
        )}
        {detail === null && (
          <EmptyState image="weather-night" title={t("detail.missing")} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
