// Renames a document, and offers its first page's heading as the name.
import { useTranslation } from "react-i18next";

import { tidyName } from "@/core/names";
import { useApp } from "@/hooks/useApp";
import { useStored } from "@/hooks/useStored";
import { type Entry, renameDocument } from "@/services/catalogue";
import { headingOf, TEXT_TABLES } from "@/services/text";

import { present, toast } from "../overlay";
import { NameDialog } from "./NameDialog";

type Named = Pick<Entry, "id" | "name">;

function RenameDialog({ document, onClose }: { document: Named; onClose(): void }) {
  const { t } = useTranslation();
  const ctx = useApp();
  const { data: heading } = useStored({
    key: ["heading", document.id],
    tables: TEXT_TABLES,
    read: ({ db }) => headingOf(db, document.id),
  });

  async function save(typed: string) {
    const name = await renameDocument(ctx, document.id, typed);
    onClose();
    if (name !== tidyName(typed)) toast(t("files.savedAs", { name }));
  }

  return (
    <NameDialog
      title={t("files.rename")}
      name={document.name}
      suggestion={heading && heading !== document.name ? heading : undefined}
      onSave={save}
      onClose={onClose}
    />
  );
}

export function askToRename(document: Named): Promise<void> {
  return present((close) => <RenameDialog document={document} onClose={close} />);
}
