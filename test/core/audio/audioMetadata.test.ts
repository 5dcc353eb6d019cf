import { createHash } from "node:crypto";

import { createFakeFileSystem } from "../../../dev/fakes/fakeFileSystem";
import {
  MAX_COVER_BYTES,
  readAudioMetadata,
  UnreadableAudioError,
} from "../../../src/core/audio/audioMetadata";
import { readAudioFixture } from "../../support/audioFixtures";

const PATH = "audio.tmp";

function storeContent(content: Uint8Array) {
  return createFakeFileSystem(new Map([[PATH, content]]));
}

function readFixtureMetadata(fixtureName: string) {
  return readAudioMetadata(storeContent(readAudioFixture(fixtureName)), PATH);
}

test.each([
  ["untagged.mp3", "mp3"],
  ["untagged.m4b", "m4a"],
  ["mp3-codec.m4b", "m4a"],
  ["untagged.aac", "aac"],
  ["untagged.flac", "flac"],
  ["untagged.wav", "wav"],
  ["untagged.ogg", "ogg"],
  ["untagged.opus", "opus"],
])("identifies the content of %s as .%s", async (fixtureName, extension) => {
  expect(await readFixtureMetadata(fixtureName)).toMatchObject({ extension });
});

test("reads the tags", async () => {
  expect(await readFixtureMetadata("album-track-2.mp3")).toMatchObject({
    title: "Tale 2",
    album: "River Tales",
    artist: "Noel Avery",
    albumArtist: "",
    trackNumber: 2,
    discNumber: null,
  });
});

test("an ID3v1 tag appended to an M4B changes nothing", async () => {
  const tag = Buffer.from("TAGTitle".padEnd(128, "\0"));
  const content = Buffer.concat([readAudioFixture("twelve-chapters.m4b"), tag]);

  const metadata = await readAudioMetadata(
    storeContent(new Uint8Array(content)),
    PATH,
  );

  expect(metadata).toEqual(await readFixtureMetadata("twelve-chapters.m4b"));
});

test("reads the markers in seconds", async () => {
  const { markers } = await readFixtureMetadata("twelve-chapters.m4b");

  expect(markers.at(-1)).toEqual({ title: "Night 12", startSec: 22 });
});

test("accepts a stream whose last frame is truncated", async () => {
  const content = readAudioFixture("untagged.aac").slice(0, -10);

  const { durationSec } = await readAudioMetadata(storeContent(content), PATH);

  expect(durationSec).toBeCloseTo(2, 0);
});

test("reads the cover", async () => {
  const { cover } = await readFixtureMetadata("twelve-chapters.m4b");

  expect(cover?.extension).toBe("jpeg");
});

test.each([
  ["WMA", readAudioFixture("untagged.wma")],
  ["an encrypted M4B", readAudioFixture("encrypted.m4b")],
  ["a truncated M4B", readAudioFixture("twelve-chapters.m4b").slice(0, 4000)],
  ["an empty file", new Uint8Array()],
  ["an HTML page", new TextEncoder().encode("<html>Not found</html>")],
])("rejects %s", async (_description, content) => {
  await expect(readAudioMetadata(storeContent(content), PATH)).rejects.toThrow(
    UnreadableAudioError,
  );
});

test.each(["twelve-chapters.m4b", "untagged.aac"])(
  "rejects with the original error when the last read of %s fails",
  async (fixtureName) => {
    const fileSystem = storeContent(readAudioFixture(fixtureName));
    const readBytes = jest.fn(fileSystem.readBytes);
    await readAudioMetadata({ ...fileSystem, readBytes }, PATH);
    const readError = new Error("EIO");
    readBytes.mock.calls
      .slice(1)
      .forEach(() => readBytes.mockImplementationOnce(fileSystem.readBytes));
    readBytes.mockRejectedValueOnce(readError);

    await expect(
      readAudioMetadata({ ...fileSystem, readBytes }, PATH),
    ).rejects.toBe(readError);
  },
);

describe("an irregular stream", () => {
  const MP3 = readAudioFixture("untagged.mp3");
  const MP3_DURATION_SEC = 3.17;
  const FRAMES = MP3.slice(MP3.indexOf(0xff));
  /** Like a compressed image, it holds byte pairs that resemble frame headers. It spans two reads. */
  const NOISE = createHash("shake256", { outputLength: 300_000 }).digest();

  function readJoinedContent(...parts: Uint8Array[]) {
    return readAudioMetadata(storeContent(Buffer.concat(parts)), PATH);
  }

  test("has the duration of all the files that were concatenated into it", async () => {
    const { durationSec } = await readJoinedContent(MP3, MP3, NOISE, MP3);

    expect(durationSec).toBeCloseTo(3 * MP3_DURATION_SEC, 0);
  });

  test("keeps the tags of the first concatenated file", async () => {
    const metadata = await readJoinedContent(
      readAudioFixture("album-track-1.mp3"),
      readAudioFixture("album-track-2.mp3"),
    );

    expect(metadata.title).toBe("Tale 1");
  });

  test.each([
    ["starts inside a frame", [FRAMES.slice(20)]],
    ["starts with zero padding", [new Uint8Array(3000), FRAMES]],
    ["ends with zero padding", [MP3, new Uint8Array(50_000)]],
    ["ends with other data", [MP3, NOISE]],
  ])("is measured when it %s", async (_description, parts) => {
    const { durationSec } = await readJoinedContent(...parts);

    expect(durationSec).toBeCloseTo(MP3_DURATION_SEC, 0);
  });

  test.each(["headerless-vbr.mp3", "untagged.aac"])(
    "is measured across damaged data in %s",
    async (fixtureName) => {
      const part = readAudioFixture(fixtureName);
      const { durationSec: partDurationSec } = await readJoinedContent(part);

      const { durationSec } = await readJoinedContent(part, NOISE, part);

      expect(durationSec).toBeCloseTo(2 * partDurationSec);
    },
  );

  test("is rejected inside an uncompressed ZIP archive", async () => {
    await expect(
      readJoinedContent(Buffer.from("PK\x03\x04"), MP3),
    ).rejects.toThrow(UnreadableAudioError);
  });
});

test("ignores a cover above the size limit and keeps the audio", async () => {
  const flac = readAudioFixture("untagged.flac");
  const streamInfoEnd = 42;
  const picture = Buffer.alloc(45 + MAX_COVER_BYTES + 1);
  picture.writeUInt32BE(0x06000000 + picture.length - 4);
  picture.writeUInt32BE("image/png".length, 8);
  picture.write("image/png", 12);
  picture.writeUInt32BE(MAX_COVER_BYTES + 1, 41);
  const content = Buffer.concat([
    flac.slice(0, streamInfoEnd),
    picture,
    flac.slice(streamInfoEnd),
  ]);

  const { cover } = await readAudioMetadata(storeContent(content), PATH);

  expect(cover?.extension).toBeUndefined();
});
