import { useAtomValue } from "jotai";

import { serviceContextAtom } from "../atoms/serviceAtoms";
import type { ServiceContext } from "../core/ServiceContext";

export function useServiceContext(): ServiceContext {
  return useAtomValue(serviceContextAtom);
}
