// Making, renaming and deleting folders, and moving documents between them.
import { NameDialog } from "@/components/dialogs";
import { choose, confirm, present, showMenu, toast } from "@/components/overlay";
import type { Option } from "@/components/Segments";
import {
  deleteFolder,
  type Folder,
  listFolders,
  moveDocuments,
  saveFolder,
} from "@/services/catalogue";
import type { Context } from "@/services/context";
import { i18n } from "@/services/language";
import { getDocument } from "@/services/library";

import { endSelection } from "../store/browsing";

/** Asks for a new folder's name, or for another name for the one given. */
export function nameFolder(ctx: Context, folder?: Folder): Promise<Folder | undefined> {
  return present<Folder>((close) => (
    <NameDialog
      title={i18n.t(folder ? "files.folder.rename" : "files.folder.new")}
      name={folder?.name ?? ""}
      onSave={async (typed) => close(await saveFolder(ctx, typed, folder?.id))}
      onClose={close}
    />
  ));
}

async function removeFolder(ctx: Context, { id, name }: Folder): Promise<void> {
  const agreed = await confirm({
    title: i18n.t("files.deleteOne", { name }),
    text: i18n.t("files.folder.keepsDocuments"),
    action: i18n.t("common.delete"),
    danger: true,
  });
  if (agreed) await deleteFolder(ctx.db, id);
}

export function showFolderMenu(ctx: Context, folder: Folder): Promise<void> {
  return showMenu(folder.name, [
    {
      label: i18n.t("files.folder.rename"),
      icon: "pencil-outline",
      onPress: () => nameFolder(ctx, folder),
    },
    {
      label: i18n.t("files.folder.delete"),
      icon: "trash-can-outline",
      danger: true,
      onPress: () => removeFolder(ctx, folder),
    },
  ]);
}

type Target = Folder | "new" | null;

export async function move(ctx: Context, ids: string[]): Promise<void> {
  const folders = await listFolders(ctx.db);
  const { folderId } = await getDocument(ctx.db, ids[0]);
  const home = ids.length > 1 ? undefined : (folders.find(({ id }) => id === folderId) ?? null);
  const options: Option<Target>[] = [
    { value: "new", label: i18n.t("files.folder.new"), icon: "folder-plus-outline" },
    ...folders.map((value) => ({ value, label: value.name, icon: "folder-outline" as const })),
    { value: null, label: i18n.t("files.folder.none"), icon: "folder-off-outline" },
  ];
  const chosen = folders.length > 0 ? await choose(i18n.t("files.moveTo"), options, home) : "new";
  const folder = chosen === "new" ? await nameFolder(ctx) : chosen;
  if (folder === undefined) return;
  await moveDocuments(ctx.db, ids, folder?.id ?? null);
  endSelection(ctx);
  toast(folder ? i18n.t("files.moved", { name: folder.name }) : i18n.t("files.movedOut"));
}
