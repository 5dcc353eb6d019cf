import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { Button } from "../../../components/Button";
import { loadedBookAtom } from "../atoms/playerAtoms";

export function MiniPlayer(): ReactElement | null {
  const navigation = useNavigation();
  const loadedBook = useAtomValue(loadedBookAtom);
  return (
    loadedBook && (
      <Button
        variant="tonal"
        label={loadedBook.book.title}
        onPress={() => navigation.navigate("Player")}
      />
    )
  );
}
