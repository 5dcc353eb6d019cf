/** Most desktop browsers have no share sheet, so shared text is saved as a file instead. */
export function installShareFallback(): void {
  navigator.share ??= async ({ title, text = "" } = {}) => {
    const link = document.createElement("a");
    link.download = `${title}.txt`;
    link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
    link.click();
  };
}
