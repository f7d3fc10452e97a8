import { AboutScreen } from "./screens/AboutScreen";
import { SettingsScreen } from "./screens/SettingsScreen";

export { ReminderTaps } from "./components/ReminderTaps";

export const settingsScreens = { Settings: SettingsScreen, About: AboutScreen };
