import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { receivedBytesAtom } from "../atoms/downloadAtoms";

/** Changes every second during a transfer, so only the component that shows it should call this. */
export function useReceivedBytes(bookId: string): number {
  return useAtomValue(
    useMemo(
      () => atom((get) => get(receivedBytesAtom).get(bookId) ?? 0),
      [bookId],
    ),
  );
}
