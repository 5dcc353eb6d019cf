import assert from "node:assert";

import fc from "fast-check";

import { launchBedtimeApp } from "../support/nightScenarios";
import { flushPromises } from "../support/testPlatform";
import { ListenerSimulation } from "./ListenerSimulation";
import {
  expectNoLoggedFailure,
  RUN_PARAMETERS,
  TIMEOUT_MS,
} from "./sequenceChecks";

const LONGEST_FADE_SEC = 20;

/** An action is the name of a ListenerSimulation method and its argument. */
function defineAction(weight, methodName, argument = fc.constant(undefined)) {
  return { weight, arbitrary: fc.tuple(fc.constant(methodName), argument) };
}

const actionArbitrary = fc.oneof(
  defineAction(5, "startPlayback"),
  defineAction(2, "pausePlayback"),
  defineAction(
    2,
    "seekToPosition",
    fc.oneof(fc.nat(10_800), fc.constantFrom(3585, 3599, 10_790)),
  ),
  defineAction(1, "skipBySeconds", fc.constantFrom(-30, 30)),
  defineAction(1, "setSpeed", fc.constantFrom(0.5, 1, 1.3, 3)),
  defineAction(2, "startTimer", fc.constantFrom(1, 5, 20, null)),
  defineAction(3, "toggleCall", fc.boolean()),
  defineAction(3, "toggleSpeaker"),
  defineAction(1, "startNight"),
  defineAction(1, "endNight"),
  defineAction(1, "setHeartRate", fc.constantFrom(0, 55, 70, 250)),
  defineAction(1, "simulateSleep", fc.nat(40)),
  defineAction(2, "rewindToOnset"),
  defineAction(1, "pressUndo"),
  defineAction(1, "restartApp", fc.constantFrom(0, 1, 9, 16, 24)),
  defineAction(6, "advanceSeconds", fc.constantFrom(1, 4, 12, 65)),
);

function verifyPlayback(listener) {
  const { player, platform } = listener.app;
  const isOnPhone = platform.audioSession.getCurrentRoute().type === "phone";
  const [saved] = platform.database.selectRows(
    "SELECT positionSec FROM progress",
  );

  assert(
    Math.abs(saved.positionSec - player.getPositionSec()) <= 5,
    "The saved position is over 5 s off",
  );
  if (platform.audioEngine.isPlaying()) {
    assert(listener.isPlayRequested, "Audio started without a Play");
    assert(!listener.isInCall, "Audio plays during a call");
    assert(
      !isOnPhone || listener.isPhoneOutputRequested,
      "Audio moved to the phone's speaker",
    );
    listener.isPhoneOutputRequested = isOnPhone;
  } else if (player.getPlaybackState().stopReason !== "interruption") {
    listener.isPlayRequested = false;
  }
}

async function runSequence(actions) {
  let attenuatedSec = 0;
  const listener = new ListenerSimulation(
    await launchBedtimeApp({ feed: [] }),
    () => {
      const { audioEngine } = listener.app.platform;
      attenuatedSec =
        audioEngine.isPlaying() && audioEngine.getGain() < 1
          ? attenuatedSec + 1
          : 0;
      assert(
        attenuatedSec <= LONGEST_FADE_SEC,
        "The volume stayed low after a fade",
      );
      verifyPlayback(listener);
    },
  );

  for (const [methodName, argument] of actions) {
    attenuatedSec = 0;
    await listener[methodName](argument);
    await flushPromises();
    verifyPlayback(listener);
  }

  const { selectRows, closeConnection } = listener.app.platform.database;
  const nights = selectRows(
    "SELECT nightDate FROM nights WHERE kind = 'night' ORDER BY nightDate",
  );
  expect(nights.map(({ nightDate }) => nightDate)).toEqual([
    ...listener.requestedNightDates,
  ]);
  expect(listener.startGains.filter((gain) => gain !== 1)).toEqual([]);
  expectNoLoggedFailure(listener.app);
  closeConnection();
}

test(
  "random action sequences keep every listening invariant",
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(actionArbitrary, { maxLength: 40, size: "max" }),
        runSequence,
      ),
      RUN_PARAMETERS,
    ),
  TIMEOUT_MS,
);
