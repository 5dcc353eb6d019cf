import "./mocks/hermesGlobals";
import "./mocks/installMocks";

import { readFileSync } from "node:fs";

import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

import { pressControl } from "../support/renderApp";
import { performAction } from "../support/testApp";
import { audioSessionModule } from "./mocks/appModules";
import { listAudibleFiles, renderAudio } from "./mocks/audioApi";
import { disk } from "./mocks/fileSystem";
import { emitNativeEvent } from "./mocks/nativeEvents";
import { selectStoredRows } from "./mocks/sqlite";
import { systemModules } from "./mocks/systemModules";

jest.mock("expo", () => ({ registerRootComponent: jest.fn() }));

test("index.js starts an app that imports a book and plays it", async () => {
  const content = readFileSync("test/fixtures/audio/twelve-chapters.m4b");
  disk.files.set("/iCloud/My Book.m4b", content);
  systemModules.RNDocumentPicker.pick.mockResolvedValue([
    {
      uri: "file:///iCloud/My%20Book.m4b",
      name: "My Book.m4b",
      size: content.length,
    },
  ]);

  require("../../index");
  const [RootComponent] = jest.mocked(registerRootComponent).mock.calls[0];
  render(<RootComponent />);
  await screen.findByText("No books yet");
  await pressControl(/^Import/);
  await pressControl(/^The Lighthouse Year/);
  await pressControl("Start listening");
  await performAction(() => renderAudio(6));

  expect(listAudibleFiles()).toEqual([{ positionSec: 6, speed: 1, gain: 1 }]);
  expect(selectStoredRows("SELECT id FROM chapters")).toHaveLength(12);
  expect(audioSessionModule.updateNowPlaying).toHaveBeenLastCalledWith(
    expect.objectContaining({
      bookTitle: "The Lighthouse Year",
      isPlaying: true,
    }),
  );

  await performAction(() =>
    emitNativeEvent("onRemoteCommand", { type: "pause" }),
  );
  expect(selectStoredRows("SELECT positionSec FROM progress")).toEqual([
    { positionSec: 6 },
  ]);
});
