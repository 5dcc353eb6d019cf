import "../mocks/installMocks";

import { createNativeDocumentPicker } from "../../../src/core/platform/native/files/nativeDocumentPicker";
import { systemModules } from "../mocks/systemModules";

const { pick, releaseSecureAccess } = systemModules.RNDocumentPicker;
const URI = "file:///iCloud/Night%20Walk.m4b";

test("names a file by its URI when the provider gives no metadata", async () => {
  pick.mockResolvedValue([{ uri: URI, name: null, size: null }]);

  expect(await createNativeDocumentPicker().pickAudioFiles()).toEqual([
    { uri: URI, name: "Night Walk.m4b", sizeBytes: null },
  ]);
});

test("opens the files without a temporary copy", async () => {
  pick.mockResolvedValue([{ uri: URI, name: "a.m4b", size: 3_000_000_000 }]);
  await createNativeDocumentPicker().pickAudioFiles();

  expect(pick.mock.calls[0][0]).toMatchObject({ mode: "open" });
});

test("releases its access to the previous files on the next pick", async () => {
  const picker = createNativeDocumentPicker();
  pick.mockResolvedValue([{ uri: URI, name: "a.m4b", size: 1 }]);
  await picker.pickAudioFiles();
  await picker.pickAudioFiles();

  expect(releaseSecureAccess).toHaveBeenLastCalledWith([URI]);
});

test("returns no files when the listener cancels", async () => {
  pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

  expect(await createNativeDocumentPicker().pickAudioFiles()).toEqual([]);
});

test("rejects when the picker cannot open", async () => {
  const error = { code: "NULL_PRESENTER" };
  pick.mockRejectedValue(error);

  await expect(createNativeDocumentPicker().pickAudioFiles()).rejects.toBe(
    error,
  );
});
