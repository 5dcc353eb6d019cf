import { atom, type WritableAtom } from "jotai";

import type { ServiceContext } from "../core/ServiceContext";

/** Creates an atom through which components reach a service that the runtime registers at start-up. */
export function createServiceAtom<Service extends object>(
  serviceName: string,
): WritableAtom<Service, [Service], void> {
  const instanceAtom = atom<Service | null>(null);
  return atom(
    (get) => {
      const service = get(instanceAtom);
      if (service === null) {
        throw new Error(
          `${serviceName} was read before the runtime registered it`,
        );
      }
      return service;
    },
    (_get, set, service) => set(instanceAtom, service),
  );
}

export const serviceContextAtom =
  createServiceAtom<ServiceContext>("ServiceContext");
