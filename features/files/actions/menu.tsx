// A document's menu, and the details sheet that repeats its main actions.
import { askToRename } from "@/components/dialogs";
import { exportDocument, shareDocuments } from "@/components/export";
import { type MenuItem, present, showMenu } from "@/components/overlay";
import type { Entry } from "@/services/catalogue";
import type { Context } from "@/services/context";
import { say } from "@/services/language";
import { getDocument, updateDocument } from "@/services/library";
import type { MessageKey } from "@/types/messages";

import { duplicate, merge, remove } from "./documents";
import { move } from "./folders";
import { DetailsSheet } from "../components/DetailsSheet";
import type { Reach } from "../hooks/useReach";
import { toggleSelected } from "../store/browsing";

function item(key: MessageKey, icon: MenuItem["icon"], onPress: () => unknown): MenuItem {
  return { label: say({ key }), icon, onPress, danger: key === "common.delete" };
}

async function showDetails(ctx: Context, id: string, actions: MenuItem[]): Promise<void> {
  const document = await getDocument(ctx.db, id);
  const chosen = await present<MenuItem>((close) => (
    <DetailsSheet document={document} actions={actions} onClose={close} />
  ));
  await chosen?.onPress();
}

export function showDocumentMenu(reach: Reach, document: Entry): Promise<void> {
  const { ctx, navigation } = reach;
  const { id, favourite } = document;
  const main = [
    item("common.share", "share-variant-outline", () => shareDocuments(ctx, [id])),
    item("files.export", "tray-arrow-down", () => exportDocument(ctx, id)),
    item("files.rename", "pencil-outline", () => askToRename(document)),
  ];
  const last = item("common.delete", "trash-can-outline", () => remove(ctx, [id]));
  const star = () => updateDocument(ctx.db, id, { favourite: !favourite });

  return showMenu(document.name, [
    ...main,
    item("files.duplicate", "content-copy", () => duplicate(reach, id)),
    item("pages.title", "file-document-multiple-outline", () =>
      navigation.navigate("ManagePages", { documentId: id }),
    ),
    item("files.moveTo", "folder-move-outline", () => move(ctx, [id])),
    favourite
      ? item("files.unfavourite", "star-off-outline", star)
      : item("files.favourite", "star-outline", star),
    item("files.select", "checkbox-marked-circle-outline", () => toggleSelected(ctx, id)),
    item("files.details.title", "information-outline", () => showDetails(ctx, id, [...main, last])),
    last,
  ]);
}

/** What can be done to several documents at once. A merge needs two. */
export function selectionActions(reach: Reach, ids: string[]) {
  const { ctx } = reach;
  return [
    item("common.move", "folder-move-outline", () => move(ctx, ids)),
    { ...item("files.merge", "call-merge", () => merge(reach, ids)), disabled: ids.length < 2 },
    item("common.share", "share-variant-outline", () => shareDocuments(ctx, ids)),
    item("common.delete", "trash-can-outline", () => remove(ctx, ids)),
  ];
}
