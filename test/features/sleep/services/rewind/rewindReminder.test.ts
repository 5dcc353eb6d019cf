import { updateSettings } from "../../../../../src/atoms/settingsAtoms";
import {
  eveningCardOfferAtom,
  isReminderPressPendingAtom,
} from "../../../../../src/features/sleep/atoms/rewindAtoms";
import {
  jumpToTime,
  launchAutoPausedApp,
  launchBedtimeApp,
} from "../../../../support/nightScenarios";
import {
  addBook,
  advanceMinutes,
  performAction,
  relaunchApp,
} from "../../../../support/testApp";

const listNotifications = (app) =>
  app.platform.notificationScheduler.listNotifications();

describe("with an open offer", () => {
  let app;

  beforeEach(async () => {
    app = await launchAutoPausedApp({ positionSec: 3760 });
  });

  function pressReminder() {
    return performAction(() =>
      app.platform.notificationScheduler.pressNotification(
        listNotifications(app)[0].id,
      ),
    );
  }

  test("the reminder names the book position, at 20:00 on the next day", () => {
    expect(listNotifications(app)).toMatchObject([
      {
        body: "You fell asleep at 01:12:40 in Chapter 2 — rewind?",
        triggerAtMs: Date.parse("2027-01-08T20:00Z"),
      },
    ]);
  });

  test.each([
    ["a rewind", () => app.night.rewindToOnset(app.nightId)],
    ["dismissing the offer", () => app.night.dismissOffer(app.nightId)],
    ["deleting the night", () => app.night.deleteNight(app.nightId)],
    ["deleting the book", () => app.library.deleteBook(app.book.id)],
    [
      "the next night",
      () =>
        jumpToTime(app, "2027-01-08T19:00").then(() => app.night.startNight()),
    ],
  ])("%s removes the reminder and the card", async (_action, runAction) => {
    await performAction(runAction);
    expect(listNotifications(app)).toEqual([]);
    expect(app.context.store.get(eveningCardOfferAtom)).toBeNull();
  });

  test("the reminder follows a change of time zone on the next return to the app", async () => {
    const { appLifecycle, clock } = app.platform;
    appLifecycle.setForeground(false);
    jest.spyOn(clock, "getUtcOffsetMin").mockReturnValue(-300);
    await performAction(() => appLifecycle.setForeground(true));
    expect(listNotifications(app)).toMatchObject([
      { triggerAtMs: Date.parse("2027-01-08T20:00-05:00") },
    ]);
  });

  test("switching the setting off cancels the reminder", async () => {
    await performAction(() =>
      updateSettings(app.context, { eveningReminder: false }),
    );
    expect(listNotifications(app)).toEqual([]);
  });

  test("a launch after 20:00 schedules no reminder in the past", async () => {
    const relaunchedApp = await relaunchApp(app, {
      timeMs: Date.parse("2027-01-08T20:01Z"),
    });
    expect(listNotifications(relaunchedApp)).toEqual([]);
  });

  test("a press stays pending until it is acknowledged", async () => {
    await pressReminder();
    expect(app.context.store.get(isReminderPressPendingAtom)).toBe(true);

    app.night.acknowledgeReminderPress();
    expect(app.context.store.get(isReminderPressPendingAtom)).toBe(false);
  });

  test("a press loads the offer's book", async () => {
    await app.player.loadBook((await addBook(app)).book.id);
    await pressReminder();
    expect(app.player.getLoadedBook().book.id).toBe(app.book.id);
  });

  test.each([
    ["2027-01-08T05:00", true],
    ["2027-01-08T07:00", false],
    ["2027-01-08T17:59", false],
    ["2027-01-08T18:00", true],
    ["2027-01-09T02:59", true],
    ["2027-01-09T03:00", false],
  ])(
    "the card of a night paused until 07:00 shows at %s: %s",
    async (time, isShown) => {
      await jumpToTime(app, time);
      expect(app.context.store.get(eveningCardOfferAtom) !== null).toBe(
        isShown,
      );
    },
  );
});

describe("notification permission", () => {
  let app;
  let requestPermission;

  beforeEach(async () => {
    app = await launchBedtimeApp();
    requestPermission = jest.spyOn(
      app.platform.notificationScheduler,
      "requestPermission",
    );
  });

  test("is requested at Start night", async () => {
    await app.night.startNight();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test("is not requested when the listener falls asleep", async () => {
    await app.night.startNight();
    requestPermission.mockClear();
    await advanceMinutes(app, 21);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test("waits for the next return to the app when the night starts from the watch", async () => {
    app.platform.appLifecycle.setForeground(false);
    await app.night.startNight("watch");
    await advanceMinutes(app, 21);
    await jumpToTime(app, "2027-01-08T08:00");
    expect(requestPermission).not.toHaveBeenCalled();

    app.platform.appLifecycle.setForeground(true);
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test("is requested only once the reminder is switched on", async () => {
    await updateSettings(app.context, { eveningReminder: false });
    await app.night.startNight();
    expect(requestPermission).not.toHaveBeenCalled();

    await updateSettings(app.context, { eveningReminder: true });
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
