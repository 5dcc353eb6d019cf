import auth from "./auth.json";
import bedside from "./bedside.json";
import common from "./common.json";
import discover from "./discover.json";
import downloads from "./downloads.json";
import fileImport from "./import.json";
import library from "./library.json";
import night from "./night.json";
import player from "./player.json";
import settings from "./settings.json";
import sleep from "./sleep.json";
import subscription from "./subscription.json";
import timer from "./timer.json";
import watch from "./watch.json";

/** One namespace per feature. */
export const en = {
  auth,
  bedside,
  common,
  discover,
  downloads,
  import: fileImport,
  library,
  night,
  player,
  settings,
  sleep,
  subscription,
  timer,
  watch,
};
