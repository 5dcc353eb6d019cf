import { useQuery } from "@tanstack/react-query";

import { hasBooks } from "../../../core/database/repositories/libraryRepository";
import { useServiceContext } from "../../../hooks/useServiceContext";

/** True until the library is known to be empty, so that its controls do not shift in after a launch. */
export function useHasBooks(): boolean {
  const { database } = useServiceContext();
  const { data = true } = useQuery({
    queryKey: ["books", "exists"],
    queryFn: () => hasBooks(database),
  });
  return data;
}
