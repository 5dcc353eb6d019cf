import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Keyboard, type StyleProp, type ViewStyle } from "react-native";

import { Touchable } from "../../../components/Touchable";
import type { CatalogBookId } from "../../../core/api/catalogApi";

interface CatalogBookLinkProps {
  book: CatalogBookId;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CatalogBookLink({
  book: { source, id },
  ...touchableProps
}: CatalogBookLinkProps): ReactElement {
  const navigation = useNavigation();

  function openBook(): void {
    Keyboard.dismiss();
    navigation.navigate("CatalogBook", { source, sourceId: id });
  }

  return <Touchable onPress={openBook} {...touchableProps} />;
}
