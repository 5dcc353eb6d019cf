import type { SqlExecutor } from "../../src/core/platform/Database";
import {
  advanceSeconds,
  launchApp,
  relaunchApp,
  type TestApp,
} from "./testApp";
import {
  createTestPlatform,
  flushPromises,
  type TestPlatform,
} from "./testPlatform";

/** "error" rejects one write. "crash" ends the process before it: no write settles from then on. */
export const FAULT_MODES = ["error", "crash"] as const;

const FILE_WRITE_METHODS = [
  "createDirectory",
  "copyPickedFile",
  "writeBytes",
  "moveFile",
  "deletePath",
] as const;

const SQL_WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

interface FaultScenario<State> {
  /** Runs on a fresh install, without faults. */
  prepareState(app: TestApp): Promise<State>;
  /** The operation under test. Its rejection is ignored. */
  runOperation(app: TestApp, state: State): Promise<unknown>;
  /** Receives the app of the next launch, one second after its start. */
  verifyState(app: TestApp, state: State): Promise<void> | void;
}

/** Awaits `onWrite` before each write to the database or the file system. */
function interceptWrites(platform: TestPlatform, onWrite: () => Promise<void>) {
  const { database, fileSystem } = platform;
  for (const methodName of FILE_WRITE_METHODS) {
    const write: (...parameters: never[]) => Promise<void> =
      fileSystem[methodName];
    fileSystem[methodName] = (...parameters: unknown[]) =>
      onWrite().then(() => write(...(parameters as never[])));
  }

  const { openConnection } = database;
  database.openConnection = async (): Promise<SqlExecutor> => {
    const connection = await openConnection();
    return {
      async executeSql(sql, parameters) {
        if (SQL_WRITE_PATTERN.test(sql)) {
          await onWrite();
        }
        return connection.executeSql(sql, parameters);
      },
    };
  };
}

/** Returns whether the operation reached the write at `faultIndex`. */
async function runScenario<State>(
  scenario: FaultScenario<State>,
  mode: (typeof FAULT_MODES)[number],
  faultIndex: number,
) {
  const platform = createTestPlatform();
  let isInjectionEnabled = false;
  let writeCount = 0;
  const crash = new Promise<void>((reportCrash) => {
    interceptWrites(platform, async () => {
      const writeIndex = isInjectionEnabled ? writeCount++ : -1;
      if (mode === "error" && writeIndex === faultIndex) {
        throw new Error(`Injected failure at write ${faultIndex}`);
      }
      if (mode === "crash" && writeIndex >= faultIndex) {
        await new Promise(() => reportCrash());
      }
    });
  });

  const app = await launchApp(platform);
  const state = await scenario.prepareState(app);
  await flushPromises();
  isInjectionEnabled = true;
  await Promise.race([
    scenario.runOperation(app, state).catch(() => undefined),
    crash,
  ]);
  await flushPromises();

  const relaunchedApp = await relaunchApp(app);
  await advanceSeconds(relaunchedApp, 1);
  await scenario.verifyState(relaunchedApp, state);
  return writeCount > faultIndex;
}

/**
 * Runs `scenario` once per write of its operation, with a fault at that write, and once without a
 * fault. Returns the number of writes.
 */
export async function injectFaultAtEachWrite<State>(
  mode: (typeof FAULT_MODES)[number],
  scenario: FaultScenario<State>,
) {
  let faultIndex = 0;
  while (await runScenario(scenario, mode, faultIndex)) {
    faultIndex++;
  }
  return faultIndex;
}

/** Expects the stored files to be exactly those that rows refer to, and each book to match its chapters. */
export function expectConsistentStorage({ platform }: TestApp) {
  const { selectRows } = platform.database;
  const referencedPaths = selectRows<{ path: string }>(
    `SELECT filePath AS path FROM chapters WHERE isAvailable
     UNION SELECT coverPath FROM books WHERE coverPath IS NOT NULL`,
  ).map(({ path }) => path);

  expect(platform.fileSystem.listAllPaths().sort()).toEqual(
    referencedPaths.sort(),
  );
  expect(selectRows("PRAGMA foreign_key_check")).toEqual([]);
  expect(
    selectRows(
      `SELECT id FROM books WHERE ABS(durationSec -
         (SELECT TOTAL(durationSec) FROM chapters WHERE bookId = books.id)) > 0.001`,
    ),
  ).toEqual([]);
}
