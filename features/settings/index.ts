export const settingsScreens = {};

/** Mounted once, inside the lock and the navigation container. */
export function ReminderTaps() {
  return null;
}
