import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from "@react-native-documents/picker";

import type { DocumentPicker, PickedFile } from "../../DocumentPicker";

async function showPicker(): Promise<PickedFile[]> {
  try {
    const documents = await pick({
      // "import" would leave a second copy of each file in iOS's temporary directory.
      mode: "open",
      allowMultiSelection: true,
      // File providers often give M4B and Opus files no audio type. Import checks the content.
      type: types.allFiles,
    });
    return documents.map(({ uri, name, size }) => ({
      uri,
      name: name ?? decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1)),
      sizeBytes: size ?? null,
    }));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

export function createNativeDocumentPicker(): DocumentPicker {
  let pickedFiles: PickedFile[] = [];

  return {
    async pickAudioFiles() {
      // iOS limits how many files outside its container an app may hold access to.
      await releaseSecureAccess(pickedFiles.map(({ uri }) => uri));
      pickedFiles = await showPicker();
      return pickedFiles;
    },
  };
}
