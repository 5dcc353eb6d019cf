import { readFileSync } from "node:fs";

import type { FileChooser } from "@playwright/test";

import { getAudioFixturePath } from "../../support/audioFixtures";
import type { PreviewPage } from "./PreviewPage";

async function importFiles(
  app: PreviewPage,
  files: Parameters<FileChooser["setFiles"]>[0],
) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressControl(/^Import( audiobooks)?$/);
  await (await fileChooser).setFiles(files);
}

export function importFixtures(app: PreviewPage, ...fixtureNames: string[]) {
  return importFiles(app, fixtureNames.map(getAudioFixturePath));
}

/** Imports over an hour of narration. */
export function importLongBook(app: PreviewPage, title: string) {
  return importFiles(app, {
    name: `${title}.mp3`,
    mimeType: "audio/mpeg",
    buffer: Buffer.concat(
      Array(120).fill(readFileSync("dev/public/narration.mp3")),
    ),
  });
}

/** The book's row or Continue card. The mini-player's name starts with "Open player". */
export function getBookControl(app: PreviewPage, title: string) {
  return app.getControl(
    new RegExp(`^(Continue listening |Now playing )?${title}`),
  );
}

export async function swipeBook(app: PreviewPage, title: string) {
  const { mouse } = app.page;
  const control = getBookControl(app, title);
  await control.hover();
  const { x, y, height } = (await control.boundingBox())!;
  await mouse.down();
  await mouse.move(x + 1, y + height / 2, { steps: 8 });
  await mouse.up();
}
