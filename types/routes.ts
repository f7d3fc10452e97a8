// The screens and what each is opened with. Features meet only here, by route and id.
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Files: undefined;
  Scan: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Review: undefined;
  /** With `documentId`, the page is a saved one; otherwise it is in the scan under way. */
  Retake: { pageId: string; documentId?: string };
  AddPages: { documentId: string };
  Crop: { pageId: string };
  SmartEdit: { pageId: string };
  /** `page` counts from 0; with `query`, the Viewer opens on that page's first hit. */
  Viewer: { documentId: string; page?: number; query?: string };
  OcrResult: { documentId: string };
  ManagePages: { documentId: string };
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with its own.
    interface RootParamList extends StackRoutes {}
  }
}
