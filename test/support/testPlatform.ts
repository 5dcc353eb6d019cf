import { setImmediate } from "node:timers";

import { View } from "react-native";

import { createFakeAudioEngine } from "../../dev/fakes/fakeAudioEngine";
import { createFakeBilling } from "../../dev/fakes/fakeBilling";
import { createFakeClock } from "../../dev/fakes/fakeClock";
import { createFakeDatabase } from "../../dev/fakes/fakeDatabase";
import {
  createFakeDocumentPicker,
  type SelectedFile,
} from "../../dev/fakes/fakeDocumentPicker";
import { createFakeFileDownloader } from "../../dev/fakes/fakeFileDownloader";
import type { FileContent } from "../../dev/fakes/fakeFileSystem";
import { createFakeServer } from "../../dev/fakes/server/fakeServer";
import {
  createServerState,
  type ServerState,
} from "../../dev/fakes/server/serverState";
import { createSharedFakes } from "../../dev/fakes/sharedFakes";

/** A Thursday evening. The fake clock's zone is UTC. */
export const START_TIME_MS = Date.parse("2027-01-07T22:00:00Z");

/** What outlives the app's process. */
export interface DeviceState {
  timeMs?: number;
  databaseContent?: Uint8Array;
  files?: Map<string, FileContent>;
  secrets?: Map<string, string>;
  serverState?: ServerState;
}

export type TestPlatform = ReturnType<typeof createTestPlatform>;

/** Resolves once every pending promise chain has run. It also works under Jest's fake timers. */
export function flushPromises() {
  return new Promise<void>((resolve) => setImmediate(resolve));
}

export function createTestPlatform({
  timeMs = START_TIME_MS,
  databaseContent,
  files = new Map(),
  secrets = new Map(),
  serverState = createServerState(),
}: DeviceState = {}) {
  const clock = createFakeClock(timeMs, flushPromises);
  const fakes = createSharedFakes(clock, files, secrets);
  const server = createFakeServer(serverState, clock, fakes.networkMonitor);
  const onCommit = jest.fn();
  const database = createFakeDatabase(databaseContent, onCommit);
  const selectFiles = jest.fn(async (): Promise<SelectedFile[]> => []);

  /** A stored file lasts as long as its chapters do. */
  async function getFileDurationSec(filePath: string) {
    await fakes.fileSystem.getFileSize(filePath);
    const [row] = database.selectRows<{ durationSec: number }>(
      "SELECT SUM(durationSec) AS durationSec FROM chapters WHERE filePath = ?",
      [filePath],
    );
    return row.durationSec;
  }

  return {
    ...fakes,
    ...createFakeBilling(clock, fakes.secureStorage),
    apiTransport: server,
    database,
    audioEngine: createFakeAudioEngine(clock, getFileDurationSec),
    documentPicker: createFakeDocumentPicker(fakes.fileSystem, selectFiles),
    fileDownloader: createFakeFileDownloader(
      fakes.fileSystem,
      fakes.networkMonitor,
    ),
    LinearGradient: View,
    server,
    /** The system's file dialog. */
    selectFiles,
    /** Called after each database commit. */
    onCommit,
    captureDeviceState: (): DeviceState => ({
      timeMs: clock.getTimeMs(),
      databaseContent: database.exportContent(),
      files: new Map(files),
      secrets: new Map(secrets),
      serverState,
    }),
  };
}
