import {
  getAutomaticEndMs,
  getNightPeriod,
  getReminderTimeMs,
} from "../../../../src/features/sleep/services/nightSchedule";

/** A device whose offset becomes `laterOffsetMin` at `changeTime`. */
function createZonedClock(
  offsetMin,
  changeTime = "2100-01-01",
  laterOffsetMin = offsetMin,
) {
  return {
    getUtcOffsetMin: (timeMs) =>
      timeMs < Date.parse(changeTime) ? offsetMin : laterOffsetMin,
  };
}

test.each([
  ["2027-01-07T17:59:59Z", 0, "nap", "2027-01-07"],
  ["2027-01-07T18:00:00Z", 0, "night", "2027-01-07"],
  ["2027-01-08T00:00:00Z", 0, "night", "2027-01-07"],
  ["2027-01-08T11:59:59Z", 0, "night", "2027-01-07"],
  ["2027-01-08T12:00:00Z", 0, "nap", "2027-01-08"],
  ["2027-01-01T01:00:00+05:45", 345, "night", "2026-12-31"],
  ["2027-01-07T18:10:00-03:30", -210, "night", "2027-01-07"],
  ["2027-01-08T11:00:00+14:00", 840, "night", "2027-01-07"],
])(
  "a session at %s (offset %d) is the %s of %s",
  (time, utcOffsetMin, kind, nightDate) => {
    expect(
      getNightPeriod(createZonedClock(utcOffsetMin), Date.parse(time)),
    ).toEqual({
      kind,
      nightDate,
      utcOffsetMin,
    });
  },
);

describe.each([
  [
    "the start of daylight saving",
    "2027-03-27T23:00+01:00",
    createZonedClock(60, "2027-03-28T01:00Z", 120),
    "2027-03-28",
    "+02:00",
  ],
  [
    "the end of daylight saving",
    "2027-10-30T23:00+02:00",
    createZonedClock(120, "2027-10-31T01:00Z", 60),
    "2027-10-31",
    "+01:00",
  ],
  [
    "a flight west",
    "2027-01-07T23:00+00:00",
    createZonedClock(0, "2027-01-08T05:00Z", -300),
    "2027-01-08",
    "-05:00",
  ],
])("across %s", (_change, startTime, zone, nextDate, laterOffset) => {
  const startMs = Date.parse(startTime);
  const period = getNightPeriod(zone, startMs);
  const parseNextDayTime = (time) =>
    Date.parse(`${nextDate}T${time}${laterOffset}`);

  test("a session at 11:59 belongs to the same night", () => {
    expect(getNightPeriod(zone, parseNextDayTime("11:59"))).toMatchObject({
      kind: "night",
      nightDate: period.nightDate,
    });
  });

  test("a session at 12:00 is a nap", () => {
    expect(getNightPeriod(zone, parseNextDayTime("12:00")).kind).toBe("nap");
  });

  test("the night ends at 07:00 local time", () => {
    expect(getAutomaticEndMs(zone, period, startMs)).toBe(
      parseNextDayTime("07:00"),
    );
  });

  test("the reminder is at 20:00 local time", () => {
    expect(getReminderTimeMs(zone, period)).toBe(parseNextDayTime("20:00"));
  });
});

test("the reminder of a nap is on the same evening", () => {
  const zone = createZonedClock(0);
  const period = getNightPeriod(zone, Date.parse("2027-01-08T14:00Z"));
  expect(getReminderTimeMs(zone, period)).toBe(Date.parse("2027-01-08T20:00Z"));
});
