import "../mocks/installMocks";

import { Buffer } from "node:buffer";

import { createNativeAudioEngine } from "../../../src/core/platform/native/audio/nativeAudioEngine";
import { getAbsolutePath } from "../../../src/core/platform/native/files/appStorage";
import { createNativeClock } from "../../../src/core/platform/native/nativeClock";
import {
  audioApiModule,
  audioContext,
  countAudioListeners,
  getLatestFileNode,
  listAudibleFiles,
  renderAudio,
  stopOutput,
} from "../mocks/audioApi";
import { decoder } from "../mocks/audioFileNode";
import { disk } from "../mocks/fileSystem";
import { emitTicks } from "../mocks/nativeEvents";
import { setOperatingSystem } from "../mocks/operatingSystem";

const FILE_PATH = "books/1/audio.m4a";

async function createOpenEngine(filePath = FILE_PATH) {
  const engine = createNativeAudioEngine(createNativeClock());
  const positionsSec: number[] = [];
  const onEnded = jest.fn();
  const onFailed = jest.fn();
  engine.addListener("positionChanged", ({ filePositionSec }) =>
    positionsSec.push(filePositionSec),
  );
  engine.addListener("ended", onEnded);
  engine.addListener("failed", onFailed);
  disk.files.set(getAbsolutePath(filePath), Buffer.alloc(1));
  await engine.openFile(filePath);
  return { engine, positionsSec, onEnded, onFailed };
}

async function createPlayingEngine(filePath?: string) {
  const fixture = await createOpenEngine(filePath);
  await fixture.engine.startPlayback();
  return fixture;
}

describe("session handling", () => {
  test("stops the library from managing the session or resuming after a call on iOS", async () => {
    await createOpenEngine();

    expect(audioApiModule.disableSessionManagement).toHaveBeenCalled();
    expect(audioApiModule.observeAudioInterruptions).toHaveBeenCalledWith(
      "gain",
      true,
    );
  });

  test("lets the library request no audio focus on Android", async () => {
    setOperatingSystem("android");
    await createPlayingEngine();

    expect(audioApiModule.observeAudioInterruptions).not.toHaveBeenCalled();
  });
});

describe("files", () => {
  test.each(["mp3", "m4a", "aac", "flac", "wav", "ogg", "opus"])(
    "plays a .%s file",
    async (extension) => {
      const { positionsSec } = await createPlayingEngine(`audio.${extension}`);
      renderAudio(0.5);

      expect(positionsSec).toEqual([0.25, 0.5]);
    },
  );

  test("rejects a file that the library fails to open", async () => {
    const { engine } = await createOpenEngine();

    await expect(engine.openFile("missing.mp3")).rejects.toThrow(
      "missing or cannot be decoded",
    );
  });

  test("silences the previous file when the next one opens", async () => {
    const { engine } = await createPlayingEngine();
    await engine.openFile(FILE_PATH);

    expect(listAudibleFiles()).toEqual([]);
  });

  test("removes a closed file's listeners", async () => {
    const { engine } = await createPlayingEngine();
    engine.closeFile();

    expect(countAudioListeners()).toBe(0);
  });

  test("ends a truncated file at the last decoded position", async () => {
    decoder.truncatedAtSec = 10;
    const { positionsSec, onEnded } = await createPlayingEngine();
    renderAudio(11);

    expect(Math.max(...positionsSec)).toBe(9.75);
    expect(onEnded.mock.calls).toEqual([[{ filePositionSec: 9.75 }]]);
  });
});

describe("seeking", () => {
  test("plays from the last of 40 seeks made while paused", async () => {
    const { engine, positionsSec } = await createOpenEngine();
    for (let index = 1; index <= 40; index++) {
      engine.seekToPosition(index * 10);
    }
    await engine.startPlayback();
    renderAudio(0.25);

    expect(positionsSec).toEqual([400.25]);
  });

  test("plays from the last of 40 seeks made during a slow seek", async () => {
    const { engine, positionsSec } = await createPlayingEngine();
    decoder.seekResult = "pending";
    for (let index = 1; index <= 40; index++) {
      engine.seekToPosition(index * 10);
      renderAudio(0.25);
    }
    decoder.seekResult = "success";
    renderAudio(0.5);

    expect(positionsSec).toEqual([400.25]);
  });

  test("drops a position that was queued before a seek", async () => {
    const { engine, positionsSec } = await createPlayingEngine();
    renderAudio(0.25);
    engine.seekToPosition(300);
    getLatestFileNode().emitPosition(0.25);
    renderAudio(0.25);

    expect(positionsSec).toEqual([0.25, 300.25]);
  });

  test("fails instead of playing from the wrong position after a failed seek", async () => {
    const { engine, positionsSec, onFailed } = await createPlayingEngine();
    decoder.seekResult = "failure";
    engine.seekToPosition(300);
    renderAudio(3);

    expect(onFailed.mock.calls).toEqual([
      [new Error("The seek to 300 s failed")],
    ]);
    expect(positionsSec).toEqual([]);
    expect(listAudibleFiles()).toEqual([]);
  });

  test("ends at the target of a seek past the last sample", async () => {
    const { engine, onEnded } = await createPlayingEngine();
    engine.seekToPosition(600.5);
    renderAudio(0.25);

    expect(onEnded).toHaveBeenCalledWith({ filePositionSec: 600.5 });
  });
});

describe("speed and gain", () => {
  test("reports the audible position at 1.3× speed", async () => {
    const { engine, positionsSec } = await createPlayingEngine();
    engine.setSpeed(1.3);
    renderAudio(400);

    expect(positionsSec.at(-1)).toBeCloseTo(listAudibleFiles()[0].positionSec);
  });

  test("carries both over to the next file", async () => {
    const { engine } = await createOpenEngine();
    engine.setSpeed(1.5);
    engine.setGain(0.25);
    await engine.openFile(FILE_PATH);
    await engine.startPlayback();
    renderAudio(1);

    expect(listAudibleFiles()).toEqual([
      { positionSec: 1.5, speed: 1.5, gain: 0.25 },
    ]);
  });

  test("starts a ramp now, not at the last change of gain", async () => {
    const { engine } = await createPlayingEngine();
    renderAudio(100);
    engine.rampGain(0, 10);
    renderAudio(5);

    expect(listAudibleFiles()[0].gain).toBeCloseTo(0.5);
  });

  test("starts a ramp from a gain that has not been rendered yet", async () => {
    const { engine } = await createPlayingEngine();
    engine.setGain(0.4);
    engine.rampGain(0, 10);
    renderAudio(5);

    expect(listAudibleFiles()[0].gain).toBeCloseTo(0.2);
  });

  test("cancels a ramp when the gain is set", async () => {
    const { engine } = await createPlayingEngine();
    engine.rampGain(0, 10);
    renderAudio(5);
    engine.setGain(0.8);
    renderAudio(10);

    expect(listAudibleFiles()[0].gain).toBe(0.8);
  });
});

describe("output", () => {
  test("stays silent when paused while the output starts", async () => {
    const { engine } = await createOpenEngine();
    const start = engine.startPlayback();
    engine.pausePlayback();
    await start;

    expect(listAudibleFiles()).toEqual([]);
  });

  test("suspends after a slower start that was requested first", async () => {
    const { engine } = await createOpenEngine();
    await Promise.all([engine.startPlayback(), engine.suspendOutput()]);

    expect(audioContext.state).toBe("suspended");
  });

  test("stays stopped for one tick after a route change", async () => {
    await createPlayingEngine();
    stopOutput();
    await emitTicks(1);

    expect(listAudibleFiles()).toEqual([]);
  });

  test("restarts on the second tick after a route change", async () => {
    await createPlayingEngine();
    stopOutput();
    await emitTicks(2);

    expect(listAudibleFiles()).toHaveLength(1);
  });

  test("does not restart after a pause", async () => {
    const { engine } = await createPlayingEngine();
    stopOutput();
    await emitTicks(1);
    engine.pausePlayback();
    await emitTicks(5);

    expect(audioContext.state).toBe("suspended");
  });

  test("reports a restart that fails", async () => {
    const { onFailed } = await createPlayingEngine();
    const error = new Error("Failed to resume audio context.");
    audioContext.resume.mockRejectedValue(error);
    stopOutput();
    await emitTicks(5);

    expect(onFailed.mock.calls).toEqual([[error]]);
  });
});
