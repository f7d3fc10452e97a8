import { BackupScreen } from "./screens/BackupScreen";

export const backupScreens = { Backup: BackupScreen };
