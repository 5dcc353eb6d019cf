import { getListeningTimeSec } from "../../../../src/features/player/services/listeningTime";

test("the remaining time allows for speed", () => {
  expect(getListeningTimeSec(600, 3600, 2)).toBe(1500);
});
