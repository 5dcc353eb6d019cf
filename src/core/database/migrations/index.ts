import { CREATE_LIBRARY } from "./001-createLibrary";
import { CREATE_NIGHTS } from "./002-createNights";
import { CREATE_DOWNLOADS } from "./003-createDownloads";
import { CREATE_DIAGNOSTICS } from "./004-createDiagnostics";

/** The statements of each migration, oldest first. Append only: released entries never change. */
export const MIGRATIONS: string[][] = [
  CREATE_LIBRARY,
  CREATE_NIGHTS,
  CREATE_DOWNLOADS,
  CREATE_DIAGNOSTICS,
];
