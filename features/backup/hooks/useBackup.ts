// The two jobs, each from its picker to its report.
import { useTranslation } from "react-i18next";

import { attempt, inform, withProgress } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { backUp, restore } from "@/services/backup";

export function useBackup() {
  const ctx = useApp();
  const { t } = useTranslation();
  const { pickers } = ctx.device;
  const alone = useOneAtATime();

  async function startBackup() {
    const folder = await attempt(pickers.folder);
    if (!folder) return;
    const made = await withProgress(ctx, { title: t("backup.backingUp") }, (job) =>
      backUp(ctx, folder, job),
    );
    if (!made) return;
    const lines: string[] = [t("backup.savedAs", { name: made.name, folder: folder.label })];
    if (made.leftOut.length > 0)
      lines.push(t("backup.leftOut", { names: made.leftOut.join(", ") }));
    await inform(t("backup.backedUp"), lines.join("\n\n"));
  }

  async function startRestore() {
    const file = await attempt(pickers.archive);
    if (!file) return;
    const found = await withProgress(ctx, { title: t("backup.restoring") }, (job) =>
      restore(ctx, file, job),
    );
    if (!found) return;
    const lines: string[] = [t("backup.added", { count: found.added })];
    if (found.present > 0) lines.push(t("backup.present", { count: found.present }));
    await inform(t("backup.restored"), lines.join(" "));
  }

  return { startBackup: () => alone(startBackup), startRestore: () => alone(startRestore) };
}
