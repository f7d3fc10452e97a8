import { KB, MB } from "@/constants/limits";

/** Rounds up, so that a file never looks as if it were under a limit that it passes. */
export function formatBytes(bytes: number): string {
  if (bytes <= MB - KB) return `${Math.ceil(bytes / KB)} KB`;
  const [unit, name] = bytes <= 999.9 * MB ? [MB, "MB"] : [1000 * MB, "GB"];
  return `${Math.ceil((bytes * 10) / unit) / 10} ${name}`;
}
