import type { Platform } from "../../src/core/platform/Platform";
import { createFakeBilling, type FakeBilling } from "../fakes/fakeBilling";
import { createFakeDocumentPicker } from "../fakes/fakeDocumentPicker";
import type { FileContent } from "../fakes/fakeFileSystem";
import { createSharedFakes, type SharedFakes } from "../fakes/sharedFakes";
import { createBrowserDownloader } from "./browserDownloader";
import { selectBrowserFiles } from "./browserFilePicker";
import { installShareFallback } from "./browserShare";
import { CssGradient } from "./CssGradient";
import { createHtmlAudioEngine } from "./htmlAudioEngine";
import { getObjectUrl } from "./objectUrls";
import { createPersistentDatabase } from "./persistentDatabase";
import { openPersistentStore } from "./persistentStore";
import {
  createPreviewApiTransport,
  type PreviewApiTransport,
} from "./previewApiTransport";
import { createPreviewClock, type PreviewClock } from "./previewClock";

export type PreviewPlatform = Platform &
  SharedFakes &
  FakeBilling & { apiTransport: PreviewApiTransport; clock: PreviewClock };

export async function createPreviewPlatform(): Promise<PreviewPlatform> {
  const clock = createPreviewClock();
  const files = await openPersistentStore<FileContent>("files");
  const fakes = createSharedFakes(
    clock,
    files,
    await openPersistentStore("secrets"),
  );
  const getFileUri = (path: string): string => getObjectUrl(files.get(path));

  installShareFallback();
  document.addEventListener("visibilitychange", () =>
    fakes.appLifecycle.setForeground(!document.hidden),
  );

  return {
    ...fakes,
    ...createFakeBilling(clock, fakes.secureStorage),
    apiTransport: createPreviewApiTransport(fakes.networkMonitor),
    clock,
    audioEngine: createHtmlAudioEngine(clock, getFileUri),
    database: await createPersistentDatabase(),
    documentPicker: createFakeDocumentPicker(
      fakes.fileSystem,
      selectBrowserFiles,
    ),
    fileDownloader: createBrowserDownloader(fakes),
    fileSystem: { ...fakes.fileSystem, getFileUri },
    LinearGradient: CssGradient,
  };
}
