import en_backup from "./en/backup.json";
import enBase from "./en/base.json";
import en_crop from "./en/crop.json";
import en_edit from "./en/edit.json";
import en_export from "./en/export.json";
import en_files from "./en/files.json";
import en_import from "./en/import.json";
import en_lock from "./en/lock.json";
import en_pages from "./en/pages.json";
import en_scan from "./en/scan.json";
import en_settings from "./en/settings.json";
import en_text from "./en/text.json";
import en_viewer from "./en/viewer.json";
import hi_backup from "./hi/backup.json";
import hiBase from "./hi/base.json";
import hi_crop from "./hi/crop.json";
import hi_edit from "./hi/edit.json";
import hi_export from "./hi/export.json";
import hi_files from "./hi/files.json";
import hi_import from "./hi/import.json";
import hi_lock from "./hi/lock.json";
import hi_pages from "./hi/pages.json";
import hi_scan from "./hi/scan.json";
import hi_settings from "./hi/settings.json";
import hi_text from "./hi/text.json";
import hi_viewer from "./hi/viewer.json";
import mr_backup from "./mr/backup.json";
import mrBase from "./mr/base.json";
import mr_crop from "./mr/crop.json";
import mr_edit from "./mr/edit.json";
import mr_export from "./mr/export.json";
import mr_files from "./mr/files.json";
import mr_import from "./mr/import.json";
import mr_lock from "./mr/lock.json";
import mr_pages from "./mr/pages.json";
import mr_scan from "./mr/scan.json";
import mr_settings from "./mr/settings.json";
import mr_text from "./mr/text.json";
import mr_viewer from "./mr/viewer.json";
export const en = {
  ...enBase,
  files: en_files,
  scan: en_scan,
  crop: en_crop,
  edit: en_edit,
  viewer: en_viewer,
  import: en_import,
  export: en_export,
  text: en_text,
  pages: en_pages,
  settings: en_settings,
  backup: en_backup,
  lock: en_lock,
};
export const hi = {
  ...hiBase,
  files: hi_files,
  scan: hi_scan,
  crop: hi_crop,
  edit: hi_edit,
  viewer: hi_viewer,
  import: hi_import,
  export: hi_export,
  text: hi_text,
  pages: hi_pages,
  settings: hi_settings,
  backup: hi_backup,
  lock: hi_lock,
};
export const mr = {
  ...mrBase,
  files: mr_files,
  scan: mr_scan,
  crop: mr_crop,
  edit: mr_edit,
  viewer: mr_viewer,
  import: mr_import,
  export: mr_export,
  text: mr_text,
  pages: mr_pages,
  settings: mr_settings,
  backup: mr_backup,
  lock: mr_lock,
};
