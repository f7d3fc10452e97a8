import { FilesScreen } from "./screens/FilesScreen";

export { IncomingFiles } from "./components/IncomingFiles";

export const filesScreens = { Files: FilesScreen };
