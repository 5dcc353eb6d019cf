import "../../native/mocks/hermesGlobals";

import { createFakeFileSystem } from "../../../dev/fakes/fakeFileSystem";
import { readAudioMetadata } from "../../../src/core/audio/audioMetadata";
import { readAudioFixture } from "../../support/audioFixtures";

test.each([
  ["mp3", 3],
  ["m4b", 2],
  ["aac", 2],
  ["flac", 0.5],
  ["wav", 0.5],
  ["ogg", 0.5],
  ["opus", 0.5],
])(
  "reads a .%s file without the globals that Hermes lacks",
  async (extension, expectedSec) => {
    const fileName = `untagged.${extension}`;
    const fileSystem = createFakeFileSystem(
      new Map([[fileName, readAudioFixture(fileName)]]),
    );

    const { durationSec } = await readAudioMetadata(fileSystem, fileName);

    expect(durationSec).toBeCloseTo(expectedSec, 0);
  },
);
