import { getAudioFixturePath } from "../../support/audioFixtures";
import type { PreviewPage } from "./PreviewPage";

export async function importFixtures(
  app: PreviewPage,
  ...fixtureNames: string[]
) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressControl(/^Import( audiobooks)?$/);
  await (await fileChooser).setFiles(fixtureNames.map(getAudioFixturePath));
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
