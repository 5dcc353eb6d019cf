import type { SelectedFile } from "../fakes/fakeDocumentPicker";

export function selectBrowserFiles(): Promise<SelectedFile[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    multiple: true,
    hidden: true,
  });

  return new Promise((resolve) => {
    function finishSelection(): void {
      resolve(
        [...(input.files ?? [])].map((file) => ({
          name: file.name,
          content: file,
        })),
      );
      input.remove();
    }
    input.addEventListener("change", finishSelection);
    input.addEventListener("cancel", finishSelection);
    document.body.append(input);
    input.click();
  });
}
