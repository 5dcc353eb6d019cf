import type { PreviewPage } from "./PreviewPage";

export function searchBooks(app: PreviewPage, text: string) {
  return app.phone.getByRole("searchbox").fill(text);
}

export function setNetworkSwitch(
  app: PreviewPage,
  label: "Offline" | "Slow downloads" | "Drop download connections",
  isChecked: boolean,
) {
  return app.operatePanel((panel) =>
    panel.getByLabel(label, { exact: true }).setChecked(isChecked),
  );
}

/** Holds the requests that match `url` until the returned function is called. */
export async function holdRequests({ page }: PreviewPage, url: RegExp) {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(url, async (route) => {
    await release;
    await route.fallback();
  });
  return releaseRequests;
}
