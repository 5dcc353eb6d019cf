import { scoreResults } from "../../../scripts/sleep/scoreResults";

test("scores each detection against its labeled onset", () => {
  const results = [
    { nightId: "early", detectedAtSec: 599, onsetSec: 0 },
    { nightId: "inWindow", detectedAtSec: 4200, onsetSec: 720 },
    { nightId: "late", detectedAtSec: 4320, onsetSec: 780 },
    { nightId: "undetected", detectedAtSec: null, onsetSec: null },
  ];
  const labels = new Map(results.map(({ nightId }) => [nightId, 600]));
  expect(scoreResults(results, labels)).toEqual({
    nightCount: 4,
    earlyCount: 1,
    inWindowCount: 1,
    undetectedCount: 1,
    medianDelayMin: 61,
    medianOnsetErrorMin: 3,
    lateOnsetCount: 1,
  });
});

test("rejects a night without a label", () => {
  const results = [{ nightId: "a", detectedAtSec: null, onsetSec: null }];
  expect(() => scoreResults(results, new Map())).toThrow(
    "no row for night_id a",
  );
});
