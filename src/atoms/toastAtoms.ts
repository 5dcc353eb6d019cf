import { atom } from "jotai";

import type { ServiceContext } from "../core/ServiceContext";
import { displayedTimeMsAtom } from "./deviceAtoms";

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;

export interface Toast {
  message: string;
  action?: { label: string; onPress(): Promise<void> | void };
}

const latestToastAtom = atom<(Toast & { expiresAtMs: number }) | null>(null);

export const visibleToastAtom = atom<Toast | null>((get) => {
  const toast = get(latestToastAtom);
  return toast && get(displayedTimeMsAtom) < toast.expiresAtMs ? toast : null;
});

/** Requests to keep toasts `offset` dp above the bottom safe area. The last one applies. */
export const toastAnchorsAtom = atom<{ offset: number }[]>([]);

/** Replaces the visible toast. One with an action stays for 10 s, others for 5 s. */
export function showToast(
  { store, platform }: ServiceContext,
  toast: Toast,
): void {
  const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  store.set(latestToastAtom, {
    ...toast,
    expiresAtMs: platform.clock.getTimeMs() + durationMs,
  });
}

export function dismissToast({ store }: ServiceContext): void {
  store.set(latestToastAtom, null);
}
