// When to remind: every second day after the last scan, at the same time of day.
import { addDays } from "date-fns/addDays";
import { differenceInDays } from "date-fns/differenceInDays";

const DAYS_APART = 2;

/** Four months' worth, topped up whenever the app is opened. iOS keeps at most 64 pending. */
const DATES_AHEAD = 60;

export function reminderDates(since: Date, now: Date): Date[] {
  const passed = Math.max(0, Math.floor(differenceInDays(now, since) / DAYS_APART));
  return Array.from({ length: DATES_AHEAD }, (_, at) =>
    addDays(since, DAYS_APART * (passed + at + 1)),
  );
}
