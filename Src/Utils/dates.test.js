import {
  formatCalendarDate,
  formatDaysLeft,
  formatNextAllowance,
  formatRelativeTime,
  formatWeekRange,
} from "./dates";

const NOW = new Date(2027, 0, 12, 12, 0);

test.each([
  [new Date(2027, 0, 12, 12, 5), "Just now"],
  [new Date(2027, 0, 12, 11, 58), "2 min"],
  [new Date(2027, 0, 12, 9, 0), "3 h"],
  [new Date(2027, 0, 11, 9, 0), "Yesterday"],
  [new Date(2027, 0, 8, 9, 0), "4 days"],
  [new Date(2027, 0, 2, 9, 0), "2 Jan"],
  [new Date(2026, 11, 2, 9, 0), "2 Dec 2026"],
])("formatRelativeTime formats %s as %s", (date, expected) => {
  expect(formatRelativeTime(date.toISOString(), NOW)).toBe(expected);
});

test("formatCalendarDate reads a date as local midnight, not as UTC", () => {
  expect(formatCalendarDate("2027-01-11", "d MMMM HH:mm")).toBe("11 January 00:00");
});

test("formatWeekRange spans a year boundary", () => {
  expect(formatWeekRange("2026-12-28")).toBe("28 Dec – 3 Jan");
});

test.each([
  [new Date(2027, 0, 19, 11, 59), "7 days left"],
  [new Date(2027, 0, 12, 13, 30), "1 hour left"],
  [new Date(2027, 0, 12, 12, 10), "Under an hour left"],
])("formatDaysLeft formats %s as %s", (date, expected) => {
  expect(formatDaysLeft(date.toISOString(), NOW)).toBe(expected);
});

test.each([
  ["2027-01-12", "2027-01-13", 20, "+20N tomorrow"],
  ["2027-01-15", "2027-01-18", 10, "+10N on Monday"],
  ["2027-01-12", "2027-01-13", 0, "Full. Give some!"],
])(
  "formatNextAllowance formats today=%s, next=%s, amount=%i",
  (today, nextAllowanceDate, nextAllowanceAmount, expected) => {
    expect(formatNextAllowance({ today, nextAllowanceDate, nextAllowanceAmount })).toBe(expected);
  },
);
