import { fireEvent, screen } from "@testing-library/react-native";

import { signInTestAccount } from "../../../dev/samples/testLogin";
import { openTab, renderApp } from "../../support/renderApp";
import { launchApp, type TestApp } from "../../support/testApp";

export const SEARCH_ENDPOINT = "GET /discover/search";

/** Opens Discover signed in. `prepareApp` runs before its first request. */
export async function openDiscover(prepareApp?: (app: TestApp) => unknown) {
  const app = await launchApp();
  await signInTestAccount(app);
  await renderApp(app);
  await prepareApp?.(app);
  await openTab("Discover");
  return app;
}

export function typeSearchText(text: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
}

export function listSearchQueries({ platform }: TestApp) {
  return platform.server.requests
    .filter(({ endpoint }) => endpoint === SEARCH_ENDPOINT)
    .map(({ query }) => query);
}
