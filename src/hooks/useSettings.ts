import { useAtomValue } from "jotai";

import { settingsAtom, updateSettings } from "../atoms/settingsAtoms";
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
    useAtomValue(settingsAtom),
    (changes) => runAction(updateSettings(context, changes)),
  ];
}
