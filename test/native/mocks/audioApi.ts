// Models the C++ objects of the patched react-native-audio-api, with their defects.
import { setImmediate } from "node:timers";

import { createFileNode, type FileNodeMock } from "./audioFileNode";
import { createGainParameter } from "./audioGainParameter";

const RENDER_STEP_SEC = 0.25;

const listenersById = new Map<string, (event?: object) => void>();
let subscriptionCount = 0;
let fileNodes: FileNodeMock[] = [];

export let audioContext: ReturnType<typeof createAudioContext>;

beforeEach(() => {
  listenersById.clear();
  fileNodes = [];
  audioContext = createAudioContext();
});

function createAudioContext() {
  const context = {
    state: "suspended",
    currentTime: 0,
    destination: {},
    gainParameter: createGainParameter(),
    // Slower than suspend(), as it may be on the library's thread pool.
    resume: jest.fn(async () => {
      await new Promise((resolve) => setImmediate(resolve));
      context.state = "running";
    }),
    async suspend() {
      context.state = "suspended";
    },
    createGain: () => ({ gain: context.gainParameter, connect: jest.fn() }),
    createFileSource({ source }) {
      const node = createFileNode(source, (subscriptionId, event) =>
        listenersById.get(subscriptionId)?.(event),
      );
      fileNodes.push(node);
      return node;
    },
    createMediaElementSource(node: FileNodeMock) {
      node.routedThroughMediaElement = true;
      return {
        connect: jest.fn(),
        disconnect() {
          node.routedThroughMediaElement = false;
        },
      };
    },
  };
  return context;
}

export function renderAudio(durationSec: number) {
  for (let index = 0; index < durationSec / RENDER_STEP_SEC; index++) {
    if (audioContext.state === "running") {
      audioContext.currentTime += RENDER_STEP_SEC;
      audioContext.gainParameter.renderAt(audioContext.currentTime);
      fileNodes.forEach((node) => node.renderStep(RENDER_STEP_SEC));
    }
  }
}

/** What a route change does to the patched library. */
export function stopOutput() {
  audioContext.state = "suspended";
}

/** Returns one entry for each file that can be heard. */
export function listAudibleFiles() {
  return fileNodes
    .filter((node) => audioContext.state === "running" && node.isAudible())
    .map((node) => ({
      positionSec: node.audiblePositionSec,
      speed: node.playbackRate,
      gain: node.routedThroughMediaElement
        ? audioContext.gainParameter.value
        : 1,
    }));
}

export function getLatestFileNode() {
  return fileNodes[fileNodes.length - 1];
}

export function countAudioListeners() {
  return listenersById.size;
}

export const audioApiModule = {
  disableSessionManagement: jest.fn(),
  observeAudioInterruptions: jest.fn(),
  install() {
    Object.assign(globalThis, {
      createAudioContext: () => audioContext,
      AudioEventEmitter: {
        addAudioEventListener(_name: string, listener) {
          subscriptionCount += 1;
          listenersById.set(String(subscriptionCount), listener);
          return String(subscriptionCount);
        },
        removeAudioEventListener: (_name: string, subscriptionId: string) =>
          listenersById.delete(subscriptionId),
      },
    });
  },
};
