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
