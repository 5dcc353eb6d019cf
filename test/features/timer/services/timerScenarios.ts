import type { TestApp } from "../../../support/testApp";
import { launchPlayingApp } from "../../../support/testApp";

export async function launchWithTimer(
  minutes: number,
  options?: Parameters<typeof launchPlayingApp>[0],
) {
  const app = await launchPlayingApp(options);
  await app.timer.startTimer({ mode: "minutes", minutes });
  return app;
}

export function getStopReason({ player }: TestApp) {
  return player.getPlaybackState().stopReason;
}
