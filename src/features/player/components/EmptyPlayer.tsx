import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { EmptyState } from "../../../components/status/EmptyState";

/** The Player after its book was deleted. */
export function EmptyPlayer(): ReactElement {
  const { t } = useTranslation("player");
  const navigation = useNavigation();

  return (
    <StackScreen dismissAction="close">
      <ScrollContent>
        <EmptyState
          image="headphones"
          title={t("empty.title")}
          message={t("empty.message")}
        >
          <Button
            label={t("empty.openLibrary")}
            onPress={() =>
              navigation.navigate("Home", { screen: "Library" }, { pop: true })
            }
          />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
