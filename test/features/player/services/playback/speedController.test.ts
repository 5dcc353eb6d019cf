import { updateSettings } from "../../../../../src/atoms/settingsAtoms";
import {
  addBook,
  advanceSeconds,
  launchApp,
  launchPlayingApp,
  relaunchApp,
} from "../../../../support/testApp";

test("a book starts at the default speed", async () => {
  const app = await launchApp();
  await updateSettings(app.context, { defaultSpeed: 1.5 });
  const { book } = await addBook(app);
  await app.player.playBook(book.id);
  await advanceSeconds(app, 10);
  expect(app.player.getPositionSec()).toBe(15);
});

test("a book's speed survives a relaunch", async () => {
  const app = await launchPlayingApp();
  await app.player.setSpeed(2);
  const { player } = await relaunchApp(app);
  expect(player.getSpeed()).toBe(2);
});

test("a book's speed does not apply to another book", async () => {
  const app = await launchPlayingApp();
  await app.player.setSpeed(2);
  const { book } = await addBook(app);
  await app.player.playBook(book.id);
  await advanceSeconds(app, 10);
  expect(app.player.getPositionSec()).toBe(10);
});

test.each([
  [0.1, 0.5],
  [9, 3],
])("a speed of %d is limited to %d", async (requestedSpeed, expectedSpeed) => {
  const { player } = await launchPlayingApp();
  await player.setSpeed(requestedSpeed);
  expect(player.getSpeed()).toBe(expectedSpeed);
});
