import {
  decodeWatchMessage,
  encodePhoneState,
  type PhoneState,
} from "../../../src/core/watch/messages";
import examples from "../../fixtures/watch/messages.json";

const { statePlaying, stateWithoutBook, unsupportedVersion, ...watchExamples } =
  examples;

test.each(Object.entries(watchExamples))("decodes %s", (_name, example) => {
  expect(decodeWatchMessage(JSON.stringify(example))).toEqual(example.body);
});

test.each(Object.entries({ statePlaying, stateWithoutBook }))(
  "encodes %s",
  (_name, example) => {
    const text = encodePhoneState(example.body as PhoneState);

    expect(JSON.parse(text)).toEqual(example);
  },
);

test("detects another protocol version", () => {
  expect(decodeWatchMessage(JSON.stringify(unsupportedVersion))).toEqual({
    type: "unsupportedVersion",
  });
});

const reportText = JSON.stringify(examples.reportMeasuring);
const timerText = JSON.stringify(examples.startTimer);

test.each([
  ["empty text", ""],
  ["truncated JSON", reportText.slice(0, -5)],
  ["an array", "[]"],
  ["a message without a body", '{"version":1}'],
  ["a message meant for the watch", JSON.stringify(statePlaying)],
  ["an unknown command", timerText.replace("startTimer", "deleteBook")],
  ["a timer over 240 minutes", timerText.replace(":30", ":241")],
  ["a bpm that is text", reportText.replace(":65", ':"65"')],
  ["a time that Date cannot hold", reportText.replace("1799359185000", "9e15")],
  ["a negative deviation", reportText.replace("0.03125", "-1")],
  ["an oversized message", reportText + " ".repeat(65_536)],
])("rejects %s", (_name, text) => {
  expect(decodeWatchMessage(text)).toEqual({ type: "invalidMessage" });
});

test("truncates a title without splitting a surrogate pair", () => {
  const text = encodePhoneState({
    ...(statePlaying.body as PhoneState),
    playback: {
      ...statePlaying.body.playback,
      chapterTitle: `a${"🌙".repeat(500)}`,
    },
  });

  expect(JSON.parse(text).body.playback.chapterTitle).toBe(
    `a${"🌙".repeat(199)}`,
  );
});
