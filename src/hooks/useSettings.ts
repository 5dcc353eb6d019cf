import { useAtomValue } from "jotai";

import { updateSettings, userSettingsAtom } from "../atoms/settingsAtoms";
import type { Settings } from "../models/Settings";
import { useRunAction } from "./useRunAction";
import { useServiceContext } from "./useServiceContext";

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const context = useServiceContext();
  const runAction = useRunAction();
  return [
    useAtomValue(userSettingsAtom),
    (changes) => runAction(updateSettings(context, changes)),
  ];
}
