import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FAKE_CATALOG } from "../../../../dev/fakes/server/catalogRoutes";
import { createErrorResponse } from "../../../../dev/fakes/server/routing";
import { signInTestAccount } from "../../../../dev/samples/testLogin";
import { setOnline } from "../../../support/deviceEvents";
import { startDownload } from "../../../support/downloads";
import { openTab, pressControl, renderApp } from "../../../support/renderApp";
import {
  addBook,
  advanceSeconds,
  launchApp,
  performAction,
  type TestApp,
} from "../../../support/testApp";
import {
  listSearchQueries,
  openDiscover,
  SEARCH_ENDPOINT,
  typeSearchText,
} from "../discoverScenarios";

// The search debounce and the list's render batches run on JS timers.
jest.useFakeTimers();

function queryBook(title: string) {
  return screen.queryByRole("button", { name: new RegExp(title) });
}

function findBook(title: string) {
  return screen.findByRole("button", { name: new RegExp(title) });
}

function scrollToEnd() {
  return performAction(() =>
    fireEvent(screen.getByLabelText("Books"), "endReached"),
  );
}

function setSearchFailing({ platform }: TestApp, isFailing = true) {
  platform.server.overrideResponse(
    SEARCH_ENDPOINT,
    isFailing ? createErrorResponse("provider_unavailable") : null,
  );
}

function overrideSearchPage({ platform }: TestApp, partial: boolean) {
  platform.server.overrideResponse(SEARCH_ENDPOINT, {
    status: 200,
    data: { items: FAKE_CATALOG.slice(5, 7), nextPage: null, partial },
  });
}

describe("browsing", () => {
  test("asks for sign-in, and shows books afterwards", async () => {
    const app = await launchApp();
    await renderApp(app);
    await openTab("Discover");
    expect(screen.getByText("Sign in to browse")).toBeOnTheScreen();

    await performAction(() => signInTestAccount(app));

    expect(await findBook("Walden")).toBeOnTheScreen();
  });

  test("opens on bedtime books, with title, author and duration", async () => {
    await openDiscover();

    expect(screen.getByText("Gentle reads for tonight")).toBeOnTheScreen();
    expect(queryBook("Walden")).toHaveTextContent(
      /Henry David Thoreau4 min · LibriVox/,
    );
  });

  test("shows the books of the selected category", async () => {
    await openDiscover();

    await pressControl("Mystery");

    expect(queryBook("The Moonstone")).toBeOnTheScreen();
    expect(queryBook("Walden")).toBeNull();
  });

  test("filters by the selected language", async () => {
    await openDiscover();
    await pressControl("All");

    await pressControl("Language: English");
    await pressControl("French", "radio");

    expect(await findBook("Candide")).toBeOnTheScreen();
    expect(queryBook("Walden")).toBeNull();
  });

  test("shows a book's download, and marks the book when it is done", async () => {
    const app = await openDiscover();

    const walden = await startDownload(
      app,
      { stallingIndexes: [3] },
      { id: "6" },
    );
    expect(queryBook("Walden")).toHaveTextContent(/Downloading 4 of 4/);
    await walden.finishSection(3);

    expect(screen.getByLabelText("Downloaded")).toBeOnTheScreen();
  });
});

describe("search", () => {
  test("sends one request for quickly typed text, across all categories", async () => {
    const app = await openDiscover();

    ["mo", "moo", " moon "].forEach(typeSearchText);
    await findBook("The Moonstone");

    expect(listSearchQueries(app).slice(1)).toMatchObject([
      { q: "moon", category: null },
    ]);
  });

  test.each(["m", "🌙"])(
    "needs more than the one character %s",
    async (text) => {
      const app = await openDiscover();

      typeSearchText(text);

      expect(
        await screen.findByText(/at least 2 characters/),
      ).toBeOnTheScreen();
      expect(listSearchQueries(app)).toHaveLength(1);
    },
  );

  test("never lets a late response replace a newer one", async () => {
    const app = await openDiscover();
    app.platform.server.setLatency(5000);
    typeSearchText("heidi");
    await waitFor(() => expect(listSearchQueries(app)).toHaveLength(2));
    app.platform.server.setLatency(0);
    typeSearchText("moon");
    await findBook("The Moonstone");

    await advanceSeconds(app, 6);

    expect(queryBook("The Moonstone")).toBeOnTheScreen();
    expect(queryBook("Heidi")).toBeNull();
  });

  test("offers all languages when nothing matches", async () => {
    await openDiscover();
    typeSearchText("candide");

    await pressControl("Try all languages");

    expect(await findBook("Candide")).toBeOnTheScreen();
  });

  test("returns to the browsed category when the field is cleared", async () => {
    await openDiscover();
    await pressControl("Mystery");
    typeSearchText("walden");
    await findBook("Walden");

    await pressControl("Clear search");

    expect(await screen.findByText("Popular in Mystery")).toBeOnTheScreen();
  });
});

describe("paging", () => {
  test("appends each page once, up to the last", async () => {
    const app = await openDiscover();

    await scrollToEnd();
    await scrollToEnd();

    expect(queryBook("Cranford")).toHaveTextContent(/Internet Archive/);
    expect(listSearchQueries(app).map(({ page }) => page)).toEqual([1, 2]);
  });

  test("shows a book once when two pages hold it", async () => {
    overrideSearchPage(await openDiscover(), false);

    await scrollToEnd();

    expect(screen.getAllByRole("button", { name: /Walden/ })).toHaveLength(1);
  });

  test("keeps the loaded books and offers Retry when the next page fails", async () => {
    const app = await openDiscover();
    setSearchFailing(app);
    await scrollToEnd();
    expect(queryBook("Walden")).toBeOnTheScreen();

    setSearchFailing(app, false);
    await pressControl("Retry");

    expect(queryBook("Cranford")).toBeOnTheScreen();
  });
});

describe("errors", () => {
  test("loads the books on Retry", async () => {
    const app = await openDiscover(setSearchFailing);
    expect(screen.getByText("Couldn’t load books")).toBeOnTheScreen();

    setSearchFailing(app, false);
    await pressControl("Retry");

    expect(queryBook("Walden")).toBeOnTheScreen();
  });

  test("replaces the skeleton with an error after 15 s", async () => {
    const app = await openDiscover(({ platform }) =>
      platform.server.setLatency(60_000),
    );
    await advanceSeconds(app, 14);
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();

    await advanceSeconds(app, 1);

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test("says when the Internet Archive's books are missing", async () => {
    await openDiscover((app) => overrideSearchPage(app, true));

    expect(screen.getByRole("alert")).toHaveTextContent(/Internet Archive/);
  });

  test("loads the books when the connection is back", async () => {
    const app = await openDiscover((launchedApp) =>
      setOnline(launchedApp, false),
    );

    await setOnline(app, true);

    expect(await findBook("Walden")).toBeOnTheScreen();
  });

  test("returns to sign-in after a 401", async () => {
    await openDiscover(({ platform }) =>
      platform.server.overrideResponse(
        SEARCH_ENDPOINT,
        createErrorResponse("unauthorized"),
      ),
    );

    expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
  });
});

test("continues a search that the Library had no match for", async () => {
  const app = await launchApp();
  await signInTestAccount(app);
  await addBook(app);
  await renderApp(app);
  await pressControl("Search your library");
  await performAction(() => typeSearchText("walden"));

  await pressControl("Look in Discover");

  expect(screen.getByLabelText("Title, author or keyword")).toHaveDisplayValue(
    "walden",
  );
});
