import { atom } from "jotai";

import {
  findValue,
  saveValue,
} from "../core/database/repositories/keyValueRepository";
import type { SqlExecutor } from "../core/platform/Database";
import type { ServiceContext } from "../core/ServiceContext";
import { SETTING_DEFAULTS, type Settings } from "../models/Settings";

const SETTINGS_KEY = "settings";

/** Only the settings that were changed are stored. */
const overridesAtom = atom<Partial<Settings>>({});

export const userSettingsAtom = atom<Settings>((get) => ({
  ...SETTING_DEFAULTS,
  ...get(overridesAtom),
}));

export const appearanceAtom = atom((get) => get(userSettingsAtom).appearance);

async function readOverrides(
  executor: SqlExecutor,
): Promise<Partial<Settings>> {
  return (await findValue<Partial<Settings>>(executor, SETTINGS_KEY)) ?? {};
}

export async function restoreSettings({
  database,
  store,
}: ServiceContext): Promise<void> {
  store.set(overridesAtom, await readOverrides(database));
}

/** Stores `changes`, then publishes them. A failed write changes nothing. */
export async function updateSettings(
  { database, store }: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  const savedOverrides = await database.runTransaction(async (transaction) => {
    const overrides = { ...(await readOverrides(transaction)), ...changes };
    await saveValue(transaction, SETTINGS_KEY, overrides);
    return overrides;
  });
  store.set(overridesAtom, savedOverrides);
}
