import "../../native/mocks/hermesGlobals";

import { createFakeFileSystem } from "../../../dev/fakes/fakeFileSystem";
import { readAudioMetadata } from "../../../src/core/audio/audioMetadata";
import { readAudioFixture } from "../../support/audioFixtures";

test.each(["mp3", "m4b", "aac", "flac", "wav", "ogg", "opus"])(
  "reads a .%s file without the globals that Hermes lacks",
  async (extension) => {
    const fileName = `untagged.${extension}`;
    const fileSystem = createFakeFileSystem(
      new Map([[fileName, readAudioFixture(fileName)]]),
    );

    const { durationSec } = await readAudioMetadata(fileSystem, fileName);

    expect(durationSec).toBeCloseTo(2, 0);
  },
);
