import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { Banner } from "../../../components/status/Banner";
import { EmptyState } from "../../../components/status/EmptyState";
import { LoadErrorState } from "../../../components/status/LoadErrorState";
import { hasErrorCode, isConnectionError } from "../../../core/api/ApiError";
import { spacing } from "../../../theme/spacing";
import { CatalogIllustration } from "./CatalogIllustration";

/** `children` appear under the banner. */
export function OfflineState({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  return (
    <ScrollContent contentContainerStyle={styles.edgeToEdge}>
      <Banner
        icon="wifi-off"
        message={t("offline.banner")}
        style={styles.banner}
      />
      {children}
      <EmptyState
        image="cloud-off-outline"
        title={t("offline.title")}
        message={t("offline.message")}
      >
        <Button
          variant="tonal"
          label={t("offline.openLibrary")}
          onPress={() =>
            navigation.navigate("Home", { screen: "Library" }, { pop: true })
          }
          style={styles.centeredButton}
        />
      </EmptyState>
    </ScrollContent>
  );
}

export function SignedOutState(): ReactElement {
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        image={<CatalogIllustration />}
        title={t("signedOut.title")}
        message={t("signedOut.message")}
      >
        <Button
          label={t("signedOut.signIn")}
          onPress={() => navigation.navigate("SignIn")}
        />
      </EmptyState>
    </ScrollContent>
  );
}

function getErrorKind(error: Error): "connection" | "notFound" | "server" {
  if (isConnectionError(error)) {
    return "connection";
  }
  return hasErrorCode(error, "not_found") ? "notFound" : "server";
}

interface CatalogErrorStateProps {
  title: string;
  error: Error;
  onRetry(): void;
}

export function CatalogErrorState({
  title,
  error,
  onRetry,
}: CatalogErrorStateProps): ReactElement {
  const { t } = useTranslation("discover");
  return (
    <ScrollContent>
      <LoadErrorState
        title={title}
        message={t(`errors.${getErrorKind(error)}`)}
        onRetry={onRetry}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { paddingHorizontal: 0 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  centeredButton: { alignSelf: "center" },
});
