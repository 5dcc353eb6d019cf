import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { usePlayerCommand } from "../../player/hooks/usePlayerCommand";

/** Returns a function that runs a player command and then shows the Player. */
export function useOpenPlayer(): ReturnType<typeof usePlayerCommand> {
  const navigation = useNavigation();
  const runCommand = usePlayerCommand();

  return useCallback(
    (command) =>
      runCommand(async (player) => {
        await command(player);
        navigation.navigate("Player", undefined, { pop: true });
      }),
    [navigation, runCommand],
  );
}
