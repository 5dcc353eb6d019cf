import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { EmptyState } from "./EmptyState";

interface LoadErrorStateProps {
  title: string;
  message?: string;
  onRetry(): void;
}

export function LoadErrorState({
  title,
  message,
  onRetry,
}: LoadErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState image="alert-circle-outline" title={title} message={message}>
      <Button
        variant="tonal"
        icon="refresh"
        label={t("actions.retry")}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
