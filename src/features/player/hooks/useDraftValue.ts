import { useState } from "react";

import { useRunAction } from "../../../hooks/useRunAction";

interface DraftValue {
  value: number;
  /** Null discards the draft. */
  setDraft(value: number | null): void;
  commitValue(value: number): void;
}

/** Shows a draft instead of `savedValue` during a drag, and until `saveValue` has settled. */
export function useDraftValue(
  savedValue: number,
  saveValue: (value: number) => Promise<void> | void,
): DraftValue {
  const runAction = useRunAction();
  const [draft, setDraft] = useState<number | null>(null);

  async function saveDraft(value: number): Promise<void> {
    setDraft(value);
    try {
      await saveValue(value);
    } finally {
      setDraft((latestDraft) => (latestDraft === value ? null : latestDraft));
    }
  }

  return {
    value: draft ?? savedValue,
    setDraft,
    commitValue: (value) => runAction(saveDraft(value)),
  };
}
