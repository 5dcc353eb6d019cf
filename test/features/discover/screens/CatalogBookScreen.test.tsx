import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { FAKE_CATALOG } from "../../../../dev/fakes/server/catalogRoutes";
import {
  advanceThroughRetries,
  hostBookFiles,
} from "../../../support/downloads";
import { pressControl } from "../../../support/renderApp";
import { openDiscover } from "../discoverScenarios";

const [BOOK] = FAKE_CATALOG;
const BOOK_ENDPOINT = "GET /discover/book/librivox/1";
const DOWNLOAD_LABEL = "Download · 0.2 MB";

// The list's render batches run on JS timers.
jest.useFakeTimers();

async function openCatalogBook(changes?: Partial<typeof BOOK>) {
  const app = await openDiscover();
  app.platform.server.overrideResponse(
    BOOK_ENDPOINT,
    changes ? { status: 200, data: { ...BOOK, ...changes } } : null,
  );
  await pressControl(/The Secret Garden/);
  return app;
}

async function pressDownload(hosting?: Parameters<typeof hostBookFiles>[2]) {
  const app = await openCatalogBook();
  hostBookFiles(app, BOOK, hosting);
  await pressControl(DOWNLOAD_LABEL);
  return app;
}

describe("the record", () => {
  test("shows the description, the sections and the download size", async () => {
    await openCatalogBook();

    for (const text of [
      "4 min · 4 sections · English · LibriVox",
      BOOK.description,
      "Chapter 4",
      DOWNLOAD_LABEL,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("shows the rest of a long description on More", async () => {
    await openCatalogBook({
      description: `${"A garden. ".repeat(40)}The end.`,
    });
    expect(screen.queryByText(/The end/)).toBeNull();

    await pressControl(/More$/);

    expect(screen.getByText(/The end/)).toBeOnTheScreen();
  });

  test("links to the source", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openCatalogBook();

    await pressControl("View on LibriVox");

    expect(openUrl).toHaveBeenCalledWith(BOOK.sourceUrl);
  });

  test.each([
    ["no sections", { sections: [] }],
    ["a link that is not HTTP", { sourceUrl: "tel:5550100" }],
  ])("is an error with Retry when it has %s", async (_, changes) => {
    const app = await openCatalogBook(changes);
    expect(screen.getByText("Couldn’t load this book")).toBeOnTheScreen();

    app.platform.server.overrideResponse(BOOK_ENDPOINT, null);
    await pressControl("Retry");

    expect(screen.getByText(DOWNLOAD_LABEL)).toBeOnTheScreen();
  });
});

describe("Download", () => {
  test("shows the state of each section", async () => {
    await pressDownload({ stallingIndexes: [1, 2] });

    expect(screen.getByText("Downloading 2 of 4")).toBeOnTheScreen();
    expect(
      screen
        .getAllByLabelText(/^(Downloaded|Downloading|Waiting)$/)
        .map(({ props }) => props["aria-label"]),
    ).toEqual(["Downloaded", "Downloading", "Downloading", "Waiting"]);
  });

  test("offers no Play before the first section has arrived", async () => {
    await pressDownload({ stallingIndexes: [0] });

    expect(screen.queryByText("Play now")).toBeNull();
  });

  test("plays while later sections are downloading", async () => {
    const app = await pressDownload({ stallingIndexes: [1, 2] });

    await pressControl("Play now");

    expect(app.platform.audioEngine.isPlaying()).toBe(true);
  });

  test("is offered again after an early cancellation", async () => {
    await pressDownload({ stallingIndexes: [0, 1] });

    await pressControl("Cancel download");

    expect(screen.getByText(DOWNLOAD_LABEL)).toBeOnTheScreen();
  });

  test("finishes on Retry after it has failed", async () => {
    const app = await pressDownload({ sectionBodies: { 2: null } });
    await advanceThroughRetries(app);
    expect(screen.getByText("Download failed")).toBeOnTheScreen();

    hostBookFiles(app, BOOK);
    await pressControl("Retry");

    expect(screen.getByText("In Library")).toBeOnTheScreen();
  });

  test("says when the book does not fit", async () => {
    const app = await openCatalogBook();
    app.platform.fileSystem.setFreeBytes(0);

    await pressControl(DOWNLOAD_LABEL);

    expect(screen.getByRole("alert")).toHaveTextContent(/doesn’t fit/);
  });
});
