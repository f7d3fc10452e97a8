// Engine calls for ZIP files.

export interface ArchiveCalls {
  checksumFile(input: { path: string }): number;
}
