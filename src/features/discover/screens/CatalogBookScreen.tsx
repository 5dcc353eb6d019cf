import type { StaticScreenProps } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { StackScreen } from "../../../components/layout/StackScreen";
import { isSignedInAtom } from "../../auth/atoms/authAtoms";
import { useSignInRedirect } from "../../auth/hooks/useSignInRedirect";
import { CatalogBookContent } from "../components/CatalogBookContent";
import { CatalogBookSkeleton } from "../components/CatalogSkeletons";
import {
  CatalogErrorState,
  OfflineState,
  SignedOutState,
} from "../components/CatalogStates";
import { useCatalogBook } from "../hooks/catalogQueries";

export function CatalogBookScreen({
  route: { params },
}: StaticScreenProps<
  ReactNavigation.RootParamList["CatalogBook"]
>): ReactElement {
  useSignInRedirect();
  const { t } = useTranslation("discover");
  const isOnline = useAtomValue(isOnlineAtom);
  const isSignedIn = useAtomValue(isSignedInAtom);
  const { data, error, refetch } = useCatalogBook({
    source: params.source,
    id: params.sourceId,
  });

  function renderContent(): ReactElement {
    if (data) {
      return <CatalogBookContent book={data} />;
    }
    if (!isOnline) {
      return <OfflineState />;
    }
    if (!isSignedIn) {
      return <SignedOutState />;
    }
    return error ? (
      <CatalogErrorState
        title={t("errors.bookTitle")}
        error={error}
        onRetry={refetch}
      />
    ) : (
      <CatalogBookSkeleton />
    );
  }

  return <StackScreen>{renderContent()}</StackScreen>;
}
