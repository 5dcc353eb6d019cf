import { atom } from "jotai";

import { createServiceAtom } from "../../../atoms/serviceAtoms";
import type { ImportService, ImportState } from "../services/ImportService";

export const importServiceAtom =
  createServiceAtom<ImportService>("ImportService");

export const importStateAtom = atom<ImportState>({ status: "idle" });

export const isImportingAtom = atom(
  (get) => get(importStateAtom).status === "importing",
);
