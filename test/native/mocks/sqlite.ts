// Models the native module of react-native-sqlite-storage over real SQLite.
import { createFakeDatabase } from "../../../dev/fakes/fakeDatabase";
import { isAndroid } from "./operatingSystem";

const TYPED_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\s/i;

let database = createFakeDatabase();

beforeEach(() => {
  database = createFakeDatabase();
  // The library remembers open databases for the life of the process.
  const library = require("react-native-sqlite-storage/lib/sqlite.core");
  library.SQLitePlugin.prototype.openDBs = {};
});

export function selectStoredRows(sql: string) {
  return database.selectRows(sql);
}

function executeStatement({ sql, params }) {
  // Android binds the parameters of every other statement as strings.
  const parameters =
    isAndroid() && !TYPED_STATEMENT_PATTERN.test(sql)
      ? params.map((value) => String(value ?? ""))
      : params;
  try {
    const rows = database.selectRows(sql, parameters);
    const omitsRows = isAndroid() && rows.length === 0;
    return { type: "success", result: omitsRows ? {} : { rows } };
  } catch (error) {
    return { type: "error", result: { message: error.message } };
  }
}

export const sqliteModule = {
  open: jest.fn((_options, onSuccess, _onError) => {
    void database.openConnection().then(() => onSuccess("Database opened"));
  }),
  backgroundExecuteSqlBatch({ executes }, onSuccess) {
    void Promise.resolve(executes.map(executeStatement)).then(onSuccess);
  },
};
