import type { DocumentPicker } from "../../src/core/platform/DocumentPicker";
import {
  type FakeFileSystem,
  type FileContent,
  getContentSize,
} from "./fakeFileSystem";

export interface SelectedFile {
  name: string;
  content: FileContent;
}

/** `selectFiles` stands in for the system's dialog. */
export function createFakeDocumentPicker(
  { externalFiles }: FakeFileSystem,
  selectFiles: () => Promise<SelectedFile[]>,
): DocumentPicker {
  return {
    async pickAudioFiles() {
      return (await selectFiles()).map(({ name, content }) => {
        const uri = `content://documents/${externalFiles.size}`;
        externalFiles.set(uri, content);
        return { uri, name, sizeBytes: getContentSize(content) };
      });
    },
  };
}
