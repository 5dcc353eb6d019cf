import SQLite, {
  type ResultSet,
  type SQLError,
} from "react-native-sqlite-storage";

import type { Database, SqlExecutor, SqlValue } from "../Database";

/** The library's published types give these callbacks a first parameter that they do not get. */
interface Connection {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: (error: SQLError) => void,
  ): void;
}

function createExecutor(connection: Connection): SqlExecutor {
  return {
    executeSql: (sql, parameters = []) =>
      new Promise((resolve, reject) => {
        connection.executeSql(
          sql,
          parameters,
          ({ rows }) => resolve(rows.raw()),
          ({ message }) => reject(new Error(message)),
        );
      }),
  };
}

/** Uses the callback API, because the promise API resolves even when opening fails. */
export function createNativeDatabase(): Database {
  return {
    openConnection: () =>
      new Promise((resolve, reject) => {
        const connection: unknown = SQLite.openDatabase(
          // "default" is excluded from iOS backups, like the audio that the rows refer to.
          { name: "dozemark.db", location: "default" },
          () => resolve(createExecutor(connection as Connection)),
          reject,
        );
      }),
  };
}
