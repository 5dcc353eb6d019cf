import { expect } from "@playwright/test";

import { searchBooks, setNetworkSwitch } from "../e2e/support/discoverActions";
import type { PreviewPage } from "../e2e/support/PreviewPage";
import { signInDirectly } from "../e2e/support/signInActions";
import { LONG_TITLE, test } from "./support/fixtures";

const BOOK_URL = /discover\/book/;

async function openDiscover(app: PreviewPage) {
  await signInDirectly(app);
  await app.openTab("Discover");
}

test("Discover", async ({ app, captureScreen }) => {
  await app.openTab("Discover");
  await captureScreen("discover-signed-out");

  const releaseFirstPage = await app.blockRequests(/search.*page=1/);
  await signInDirectly(app);
  await captureScreen("discover-skeleton");
  releaseFirstPage();
  await app.getText("Gentle reads for tonight").waitFor();
  await captureScreen("discover-browse");

  await searchBooks(app, "austen");
  await app.getControl(/Pride and Prejudice/).waitFor();
  await captureScreen("discover-results");

  await searchBooks(app, "xylophone");
  await app.getText("No books found").waitFor();
  await captureScreen("discover-no-results");

  await app.pressControl("Clear search");
  await app.pressControl("Language: English");
  await captureScreen("discover-language");
});

test("Discover on a bad connection", async ({ app, captureScreen }) => {
  await app.page.route(/search.*(page=2|q=walden)/, (route) => route.abort());
  const releaseSecondPage = await app.blockRequests(/search.*page=2/);
  await openDiscover(app);
  // A click that has to scroll first is taken for a scroll gesture.
  await app.getControl("All").dispatchEvent("click");
  const list = app.phone.getByLabel("Books", { exact: true });
  await expect(async () => {
    await list.evaluate((element) => {
      element.scrollTop = element.scrollHeight;
    });
    await expect(list.getByRole("progressbar")).toBeInViewport({
      ratio: 1,
      timeout: 500,
    });
  }).toPass({ timeout: 20_000 });
  await captureScreen("discover-next-page");
  releaseSecondPage();
  await app.getText("Couldn’t load more books.").waitFor();
  await captureScreen("discover-next-page-error");

  await searchBooks(app, "walden");
  await app.getText("Couldn’t load books").waitFor();
  await captureScreen("discover-error");

  await app.pressControl("Clear search");
  await app.getText("Most popular").waitFor();
  await app.getControl("Bedtime").dispatchEvent("click");
  await setNetworkSwitch(app, "Offline", true);
  await captureScreen("discover-offline");
});

test("catalog book", async ({ app, captureScreen }) => {
  await app.page.route(BOOK_URL, (route) => route.abort(), { times: 1 });
  const releaseBook = await app.blockRequests(BOOK_URL);
  await openDiscover(app);
  await app.pressControl(/The Secret Garden/);
  await captureScreen("catalog-book-loading");
  releaseBook();
  await app.getText("Couldn’t load this book").waitFor();
  await captureScreen("catalog-book-error");

  await app.pressControl("Retry");
  await app.getControl(/^Download/).waitFor();
  await captureScreen("catalog-book-ready");

  await app.pressPanelButton("Fill the disk until relaunch");
  await app.pressControl(/^Download/);
  await app.getText(/doesn’t fit/).waitFor();
  await captureScreen("catalog-book-disk-full");
});

test("catalog book download", async ({ app, captureScreen }) => {
  const releaseSections = await app.blockRequests(/chapter_0[2-5]/);
  await openDiscover(app);
  await app.pressControl(/The Secret Garden/);
  await app.pressControl(/^Download/);
  await app.getControl("Play now").waitFor();
  await captureScreen("catalog-book-downloading");

  await app.pressControl("Cancel download");
  await app.getText("Download stopped").waitFor();
  await captureScreen("catalog-book-canceled");

  await setNetworkSwitch(app, "Drop download connections", true);
  releaseSections();
  await app.pressControl("Resume download");
  await app.getControl("Cancel download").waitFor();
  while (await app.getControl("Cancel download").isVisible()) {
    await app.advanceSeconds(2);
  }
  await captureScreen("catalog-book-failed");

  await setNetworkSwitch(app, "Drop download connections", false);
  await app.pressControl("Retry");
  await app.getControl("In Library").waitFor();
  await captureScreen("catalog-book-in-library");
});

test("catalog book with long text", async ({ app, captureScreen }) => {
  await app.page.route(BOOK_URL, async (route) => {
    const response = await route.fetch();
    const book = await response.json();
    book.title = LONG_TITLE;
    book.sections[0].title = LONG_TITLE;
    book.description = Array(4).fill(book.description).join("\n\n");
    await route.fulfill({ response, json: book });
  });
  await openDiscover(app);
  await app.pressControl(/The Secret Garden/);
  await app.getControl(/^Download/).waitFor();
  await captureScreen("catalog-book-long-title");
  await app.getControl("View on LibriVox").scrollIntoViewIfNeeded();
  await captureScreen("catalog-book-credit");
});
