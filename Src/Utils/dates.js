import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import { formatAmount } from "./amounts";
import { formatCount } from "./text";

export function formatRelativeTime(timestamp, now = Date.now()) {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) return "Just now";
  if (minuteCount < 60) return `${minuteCount} min`;
  const hourCount = differenceInHours(now, timestamp);
  if (hourCount < 24) return `${hourCount} h`;
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 1) return "Yesterday";
  if (dayCount < 7) return `${dayCount} days`;
  return format(timestamp, isSameYear(now, timestamp) ? "d MMM" : "d MMM yyyy");
}

export function formatClockTime(timestamp) {
  return format(timestamp, "H:mm");
}

export function formatDateTime(timestamp) {
  return format(timestamp, "d MMM yyyy, H:mm");
}

/** `isoDate` has no time zone; parseISO reads it as local midnight, so the day never shifts. */
export function formatCalendarDate(isoDate, pattern = "d MMMM") {
  return format(parseISO(isoDate), pattern);
}

export function formatWeekRange(weekStart) {
  const firstDay = parseISO(weekStart);
  return `${format(firstDay, "d MMM")} – ${format(addDays(firstDay, 6), "d MMM")}`;
}

export function formatDaysLeft(expiresAt, now = Date.now()) {
  const hourCount = differenceInHours(expiresAt, now);
  if (hourCount < 1) return "Under an hour left";
  if (hourCount < 24) return `${formatCount(hourCount, "hour")} left`;
  return `${formatCount(Math.round(hourCount / 24), "day")} left`;
}

/** "tomorrow" or "on Monday", relative to today in the group's time zone. */
export function formatAllowanceDay({ today, nextAllowanceDate }) {
  const dayCount = differenceInCalendarDays(parseISO(nextAllowanceDate), parseISO(today));
  return dayCount === 1 ? "tomorrow" : `on ${formatCalendarDate(nextAllowanceDate, "EEEE")}`;
}

export function formatNextAllowance(group) {
  if (group.nextAllowanceAmount === 0) return "Full. Give some!";
  return `+${formatAmount(group.nextAllowanceAmount)} ${formatAllowanceDay(group)}`;
}
