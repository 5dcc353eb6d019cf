import { useFocusEffect } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useCallback } from "react";

import { toastAnchorsAtom } from "../atoms/toastAtoms";

/** While the screen is focused, keeps toasts `offset` dp above the bottom safe area, clear of its controls. */
export function useToastOffset(offset: number): void {
  const setAnchors = useSetAtom(toastAnchorsAtom);

  useFocusEffect(
    useCallback(() => {
      const anchor = { offset };
      setAnchors((anchors) => [...anchors, anchor]);
      return () =>
        setAnchors((anchors) => anchors.filter((other) => other !== anchor));
    }, [offset, setAnchors]),
  );
}
