import { readFileSync } from "node:fs";
import path from "node:path";

export function getAudioFixturePath(fixtureName: string) {
  return path.join(__dirname, "../fixtures/audio", fixtureName);
}

export function readAudioFixture(fixtureName: string) {
  return new Uint8Array(readFileSync(getAudioFixturePath(fixtureName)));
}
