import { screen } from "@testing-library/react-native";

import { computeSum } from "../../src/core/math";
import { listStoredBooks, selectFixture } from "../support/importFiles";
import { pressControl, renderApp } from "../support/renderApp";
import { launchApp } from "../support/testApp";

/** 24 s of audio after the encoder's priming frame of 0.128 s. */
const FILE_DURATION_SEC = 24.128;

test("imports an M4B with 12 markers as one book whose 12 chapters sum to the file's length", async () => {
  const app = await launchApp();
  app.platform.selectFiles.mockResolvedValueOnce([
    selectFixture("twelve-chapters.m4b"),
  ]);
  await renderApp(app);

  await pressControl("Import");
  await pressControl("The Lighthouse Year");

  expect(screen.getByText("24 s · 12 chapters · Imported")).toBeVisible();
  const books = await listStoredBooks(app);
  expect(books.map(({ chapters }) => chapters.length)).toEqual([12]);
  expect(
    computeSum(books[0].chapters.map(({ durationSec }) => durationSec)),
  ).toBeCloseTo(FILE_DURATION_SEC);
});
