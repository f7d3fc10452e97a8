export const filesScreens = {};

/** Mounted once, inside the lock and the navigation container. */
export function IncomingFiles() {
  return null;
}
