// The library streams a file only through its <Audio> component, which stops when Android
// unmounts the component tree. This file holds every use of the internal API behind it.
import type {
  AudioContext,
  AudioNode,
  AudioTagHandle,
} from "react-native-audio-api";

import type { Unsubscribe } from "../../../eventEmitter";

export type FileNode = NonNullable<
  ReturnType<AudioContext["context"]["createFileSource"]>
>;

/** A global that the library installs. */
declare const AudioEventEmitter: {
  addAudioEventListener(
    name: string,
    listener: (event: { value: number }) => void,
  ): string;
  removeAudioEventListener(name: string, subscriptionId: string): void;
};

const EVENT_PROPERTIES = {
  ended: "onEnded",
  positionChanged: "onPositionChanged",
} as const;

const NO_SUBSCRIPTION_ID = "0";

/** The library's FFmpeg build has no demuxer for these formats. */
const MINIAUDIO_EXTENSION_PATTERN = /\.(flac|ogg|opus|wav)$/;

/** Throws when the file is missing or cannot be decoded. */
export function openFileNode(
  context: AudioContext,
  absolutePath: string,
): FileNode {
  // `{ uri }` selects FFmpeg. miniaudio would need minutes to seek in a long MP3.
  const source = MINIAUDIO_EXTENSION_PATTERN.test(absolutePath)
    ? absolutePath
    : { uri: absolutePath };
  const node = context.context.createFileSource({
    source: source as string,
    preservesPitch: true,
  });
  // A failed open returns a node with a duration of 0.
  if (!node?.duration) {
    // The library frees only paused nodes.
    node?.pause();
    throw new Error("The audio file is missing or cannot be decoded");
  }
  return node;
}

/** Without the returned wrapper, `node` plays straight into the context's destination. */
export function wrapFileNode(context: AudioContext, node: FileNode): AudioNode {
  const handle = { getFileSourceNode: () => node };
  return context.createMediaElementSource(handle as unknown as AudioTagHandle);
}

export function addFileNodeListener(
  node: FileNode,
  name: keyof typeof EVENT_PROPERTIES,
  listener: (event: { value: number }) => void,
): Unsubscribe {
  const subscriptionId = AudioEventEmitter.addAudioEventListener(
    name,
    listener,
  );
  node[EVENT_PROPERTIES[name]] = subscriptionId;
  return () => {
    node[EVENT_PROPERTIES[name]] = NO_SUBSCRIPTION_ID;
    AudioEventEmitter.removeAudioEventListener(name, subscriptionId);
  };
}
