import {
  formatBookPosition,
  formatClockTime,
  formatRoundedDuration,
  formatTimecode,
} from "../../../src/core/time/formatting";

test("formats a book position with two-digit fields", () => {
  expect(formatBookPosition(4360.9)).toBe("01:12:40");
});

test.each([
  [-1, "0:00"],
  [245, "4:05"],
  [3845, "1:04:05"],
])("formats %d s as the timecode %s", (totalSec, expected) => {
  expect(formatTimecode(totalSec)).toBe(expected);
});

test.each([
  [45, "45 s"],
  [59.6, "1 min"],
  [3580, "1 h"],
  [11_160, "3 h 6 min"],
])("formats %d s as the duration %s", (totalSec, expected) => {
  expect(formatRoundedDuration(totalSec)).toBe(expected);
});

test.each([
  [330, true, "04:42"],
  [-210, true, "19:42"],
  [0, false, "11:12 PM"],
])(
  "formats a time at offset %d with the 24-hour format %s as %s",
  (utcOffsetMin, uses24HourFormat, expected) => {
    expect(
      formatClockTime(
        Date.parse("2027-01-07T23:12:00Z"),
        utcOffsetMin,
        uses24HourFormat,
      ),
    ).toBe(expected);
  },
);
