import { listPositionHistory } from "../../../../../src/core/database/repositories/positionHistoryRepository";
import {
  advanceMinutes,
  getToast,
  launchPlayingApp,
} from "../../../../support/testApp";

async function listPositions({ context, book }, kind) {
  const entries = await listPositionHistory(context.database, book.id);
  return entries
    .filter((entry) => entry.kind === kind)
    .map((entry) => entry.positionSec);
}

test.each([
  { pauseMin: 1, expectedPositions: [100] },
  { pauseMin: 5, expectedPositions: [157, 100] },
])(
  "records the session starts $expectedPositions around a pause of $pauseMin min",
  async ({ pauseMin, expectedPositions }) => {
    const app = await launchPlayingApp({ positionSec: 100 });
    await advanceMinutes(app, 1);
    await app.player.pausePlayback();
    await advanceMinutes(app, pauseMin);
    await app.player.startPlayback();
    expect(await listPositions(app, "sessionStart")).toEqual(expectedPositions);
  },
);

test("records the origin of a jump", async () => {
  const app = await launchPlayingApp({ positionSec: 100 });
  await app.player.seekToPosition(131);
  expect(await listPositions(app, "jumpOrigin")).toEqual([100]);
});

test("does not record a seek within the skip length", async () => {
  const app = await launchPlayingApp({ positionSec: 100 });
  await app.player.seekToPosition(130);
  expect(await listPositions(app, "jumpOrigin")).toEqual([]);
});

test("Undo returns to the origin of a jump", async () => {
  const app = await launchPlayingApp({ positionSec: 100 });
  await app.player.seekToPosition(5000);
  await getToast(app).action.onPress();
  expect(app.player.getPositionSec()).toBe(100);
});

test("keeps the newest 100 entries of a book", async () => {
  const app = await launchPlayingApp();
  for (let index = 1; index <= 105; index++) {
    await app.player.seekToPosition(index * 100);
  }
  const positions = await listPositions(app, "jumpOrigin");
  expect(positions).toHaveLength(100);
  expect(positions[0]).toBe(10_400);
});

test("Undo does nothing once the book was deleted", async () => {
  const app = await launchPlayingApp();
  await app.player.seekToPosition(4000);
  const { action } = getToast(app);
  await app.library.deleteBook(app.book.id);
  await action.onPress();
  expect(app.player.getLoadedBook()).toBeNull();
});
