import "../mocks/installMocks";

import { Buffer } from "node:buffer";

import { DiskFullError } from "../../../src/core/platform/FileSystem";
import { STORAGE_DIRECTORY } from "../../../src/core/platform/native/files/appStorage";
import { createNativeFileSystem } from "../../../src/core/platform/native/files/nativeFileSystem";
import { disk, fileSystemModule } from "../mocks/fileSystem";
import {
  OPERATING_SYSTEMS,
  setOperatingSystem,
} from "../mocks/operatingSystem";

const FILE_PATH = "books/1/audio.mp3";
const COPY_PATH = "books/1/copy.m4a";
const CONTENT = Uint8Array.of(0, 1, 128, 254, 255);

const fileSystem = createNativeFileSystem();

beforeEach(async () => {
  await fileSystem.createDirectory("books/1");
  await fileSystem.writeBytes(FILE_PATH, CONTENT);
});

describe.each(OPERATING_SYSTEMS)("on %s", (system) => {
  beforeEach(() => setOperatingSystem(system));

  test.each([
    { position: 1, length: 3, expected: [1, 128, 254] },
    { position: 3, length: 100, expected: [254, 255] },
    { position: 5, length: 1, expected: [] },
    { position: 0, length: 0, expected: [] },
  ])(
    "reads $length bytes at $position",
    async ({ position, length, expected }) => {
      expect([
        ...(await fileSystem.readBytes(FILE_PATH, position, length)),
      ]).toEqual(expected);
    },
  );

  test("moves a file onto an existing one", async () => {
    await fileSystem.writeBytes(COPY_PATH, Uint8Array.of(7));
    await fileSystem.moveFile(COPY_PATH, FILE_PATH);

    expect(await fileSystem.listDirectory("books/1")).toEqual([
      { name: "audio.mp3", isDirectory: false, sizeBytes: 1 },
    ]);
  });

  test("rejects a write to a full disk with DiskFullError", async () => {
    disk.freeBytes = 0;

    await expect(fileSystem.writeBytes(COPY_PATH, CONTENT)).rejects.toThrow(
      DiskFullError,
    );
  });

  test("rejects a copy larger than the free space with DiskFullError", async () => {
    disk.freeBytes = 20_000_000;
    disk.files.set("/picked.m4b", Buffer.alloc(disk.freeBytes + 1));

    await expect(
      fileSystem.copyPickedFile("file:///picked.m4b", COPY_PATH),
    ).rejects.toThrow(DiskFullError);
  });

  test("does not report a missing source as a full disk", async () => {
    await expect(
      fileSystem.copyPickedFile("file:///missing.m4b", COPY_PATH),
    ).rejects.toThrow("ENOENT");
  });
});

test.each([
  [
    "file:///iCloud/100%25%20Caf%C3%A9%20%231%3F.m4b",
    "/iCloud/100% Café #1?.m4b",
  ],
  [
    "content://provider/primary%3ABooks%2Fa.m4b",
    "content://provider/primary%3ABooks%2Fa.m4b",
  ],
])("copies the picked file %s", async (uri, nativePath) => {
  disk.files.set(nativePath, Buffer.alloc(3));
  await fileSystem.copyPickedFile(uri, COPY_PATH);

  expect(await fileSystem.getFileSize(COPY_PATH)).toBe(3);
});

test("keeps a copied file readable while the iPhone is locked", async () => {
  disk.files.set("/picked.m4b", Buffer.alloc(3));
  await fileSystem.copyPickedFile("file:///picked.m4b", COPY_PATH);

  expect(fileSystemModule.copyFile).toHaveBeenCalledWith(
    expect.any(String),
    expect.any(String),
    {
      NSFileProtectionKey:
        "NSFileProtectionCompleteUntilFirstUserAuthentication",
    },
  );
});

test("excludes app storage from iOS backups", () => {
  expect([...disk.pathsExcludedFromBackup]).toEqual([STORAGE_DIRECTORY]);
});

test("lists a subdirectory with a size of 0", async () => {
  expect(await fileSystem.listDirectory("books")).toEqual([
    { name: "1", isDirectory: true, sizeBytes: 0 },
  ]);
});

test("lists a missing directory as empty", async () => {
  expect(await fileSystem.listDirectory("missing")).toEqual([]);
});

test("deletes a directory with its content", async () => {
  await fileSystem.deletePath("books/1");

  expect(disk.files.size).toBe(0);
});

test("accepts the deletion of a missing path", async () => {
  await expect(fileSystem.deletePath("missing")).resolves.toBeUndefined();
});
