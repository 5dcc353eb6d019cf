import { BLUETOOTH_ROUTE } from "../../dev/fakes/fakeAudioSession";
import { buildFeed } from "../../dev/samples/heartRateFeeds";
import { MS_PER_HOUR, MS_PER_SECOND } from "../../src/core/time/constants";
import { nightBlockerAtom } from "../../src/features/sleep/atoms/nightAtoms";
import { getLatestNight } from "../support/nightScenarios";
import { getToast, relaunchApp, type TestApp } from "../support/testApp";

const HEART_RATE_INTERVAL_SEC = 15;

/** Drives the app as a listener and their devices do, and records what the listener asked for. */
export class ListenerSimulation {
  isPlayRequested = false;
  isPhoneOutputRequested = false;
  isInCall = false;
  /** The gain right after each Play that ended a pause. */
  readonly startGains: number[] = [];
  readonly requestedNightDates = new Set<string>();

  constructor(
    public app: TestApp,
    private readonly onSecondElapsed: () => void,
  ) {}

  private async requestPlayback(sendCommand: () => Promise<void>) {
    const { audioEngine, audioSession } = this.app.platform;
    const wasPlaying = audioEngine.isPlaying();
    this.isPlayRequested = true;
    this.isPhoneOutputRequested =
      audioSession.getCurrentRoute().type === "phone";
    await sendCommand();
    if (!wasPlaying && audioEngine.isPlaying()) {
      this.startGains.push(audioEngine.getGain());
    }
  }

  startPlayback() {
    return this.requestPlayback(() => this.app.player.startPlayback());
  }

  pausePlayback() {
    this.isPlayRequested = false;
    return this.app.player.pausePlayback();
  }

  seekToPosition(positionSec: number) {
    return this.app.player.seekToPosition(positionSec);
  }

  skipBySeconds(offsetSec: number) {
    return this.app.player.skipBySeconds(offsetSec);
  }

  setSpeed(speed: number) {
    return this.app.player.setSpeed(speed);
  }

  startTimer(minutes: number | null) {
    return this.app.timer.startTimer(
      minutes === null
        ? { mode: "endOfChapter" }
        : { mode: "minutes", minutes },
    );
  }

  toggleCall(shouldResume: boolean) {
    const { audioSession } = this.app.platform;
    this.isInCall = !this.isInCall;
    return this.isInCall
      ? audioSession.beginCall()
      : audioSession.endCall(shouldResume);
  }

  toggleSpeaker() {
    const { audioSession } = this.app.platform;
    return audioSession.getCurrentRoute().type === "phone"
      ? audioSession.selectRoute(BLUETOOTH_ROUTE)
      : audioSession.disconnectRoute();
  }

  async startNight() {
    const { context, night, platform } = this.app;
    if (context.store.get(nightBlockerAtom) !== null) {
      return;
    }
    // Shifted so that a night, from 18:00 to 11:59, lies within one date.
    const shiftedDate = new Date(platform.clock.getTimeMs() - 18 * MS_PER_HOUR);
    if (
      shiftedDate.getUTCHours() < 18 &&
      getLatestNight(this.app)?.endedAt !== null
    ) {
      this.requestedNightDates.add(shiftedDate.toISOString().slice(0, 10));
    }
    await this.requestPlayback(() => night.startNight());
  }

  endNight() {
    return this.app.night.endNight();
  }

  setHeartRate(bpm: number) {
    this.app.platform.heartRateSource.replayFeed(
      buildFeed([{ durationMin: 60, bpm }], {
        intervalSec: HEART_RATE_INTERVAL_SEC,
      }),
    );
  }

  /** Ends `overrunSec` after the detection, so that the next action may fall into the fade. */
  async simulateSleep(overrunSec: number) {
    await this.startNight();
    this.setHeartRate(70);
    await this.advanceSeconds(600);
    this.setHeartRate(60);
    await this.advanceSeconds(600 + overrunSec);
  }

  async rewindToOnset() {
    const night = getLatestNight(this.app);
    if (night?.sleepOnsetAt) {
      await this.app.night.rewindToOnset(night.id);
    }
  }

  pressUndo() {
    return getToast(this.app)?.action?.onPress();
  }

  async restartApp(downtimeHours: number) {
    const { clock, database } = this.app.platform;
    this.app = await relaunchApp(this.app, {
      timeMs: clock.getTimeMs() + downtimeHours * MS_PER_HOUR,
    });
    database.closeConnection();
    this.isPlayRequested = false;
    this.isInCall = false;
  }

  async advanceSeconds(durationSec: number) {
    for (let second = 0; second < durationSec; second++) {
      await this.app.platform.clock.advanceTime(MS_PER_SECOND);
      this.onSecondElapsed();
    }
  }
}
