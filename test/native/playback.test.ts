// The player's rules on the phone's adapters, with no component mounted.
import "./mocks/hermesGlobals";
import "./mocks/installMocks";

import { createNativePlatform } from "../../src/core/platform/native/createNativePlatform";
import { getBookDirectory } from "../../src/core/storagePaths";
import { addBook, launchApp } from "../support/testApp";
import { flushPromises } from "../support/testPlatform";
import {
  audioSessionModule,
  changeOutputs,
  PHONE_ROUTE,
  setCurrentRoute,
  SPEAKER_ROUTE,
} from "./mocks/appModules";
import {
  audioContext,
  listAudibleFiles,
  renderAudio,
  stopOutput,
} from "./mocks/audioApi";
import { decoder } from "./mocks/audioFileNode";
import { emitNativeEvent, emitTicks } from "./mocks/nativeEvents";
import { selectStoredRows } from "./mocks/sqlite";

const BOOK_ID = "book";
const START_POSITION_SEC = 100;

beforeAll(() => {
  require("react-native-get-random-values");
});

async function startPlayingOn(route: typeof PHONE_ROUTE) {
  setCurrentRoute(route);
  const app = await launchApp(createNativePlatform());
  await app.platform.fileSystem.createDirectory(getBookDirectory(BOOK_ID));
  await addBook(app, { id: BOOK_ID });
  await app.player.restorePosition(BOOK_ID, START_POSITION_SEC);
  await app.player.startPlayback();
  renderAudio(1);
  return app.player;
}

function readSavedPositionSec() {
  return selectStoredRows("SELECT positionSec FROM progress")[0].positionSec;
}

test("never restarts on the phone after a speaker is lost without an event", async () => {
  const player = await startPlayingOn(SPEAKER_ROUTE);
  audioContext.resume.mockClear();
  stopOutput();
  setCurrentRoute(PHONE_ROUTE);
  await emitTicks(5);

  expect(audioContext.resume).not.toHaveBeenCalled();
  expect(player.getPlaybackState().stopReason).toBe("speakerLost");
});

test("continues on a speaker that connects during playback", async () => {
  await startPlayingOn(PHONE_ROUTE);
  stopOutput();
  changeOutputs(SPEAKER_ROUTE);
  await emitTicks(2);

  expect(listAudibleFiles()).toMatchObject([{ positionSec: 101 }]);
});

test("resumes on the speaker after a call", async () => {
  await startPlayingOn(SPEAKER_ROUTE);
  stopOutput();
  emitNativeEvent("onInterruptionBegan");
  await emitTicks(3);
  expect(listAudibleFiles()).toEqual([]);

  emitNativeEvent("onInterruptionEnded", { shouldResume: true });
  await emitTicks(1);
  expect(listAudibleFiles()).toMatchObject([{ positionSec: 101 }]);
});

test("saves a lock-screen pause before the background task ends", async () => {
  await startPlayingOn(PHONE_ROUTE);
  audioSessionModule.endBackgroundTask.mockImplementationOnce(
    readSavedPositionSec,
  );
  emitNativeEvent("onRemoteCommand", { type: "pause" });
  await flushPromises();

  expect(audioSessionModule.endBackgroundTask).toHaveLastReturnedWith(101);
});

test("keeps the position when a file ends early", async () => {
  decoder.truncatedAtSec = 110;
  const player = await startPlayingOn(PHONE_ROUTE);
  renderAudio(20);
  await flushPromises();

  expect(player.getPlaybackState().stopReason).toBe("fileError");
  expect(readSavedPositionSec()).toBe(109.75);
});
