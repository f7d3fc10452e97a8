import { ManagePagesScreen } from "./screens/ManagePagesScreen";

export const pagesScreens = { ManagePages: ManagePagesScreen };
