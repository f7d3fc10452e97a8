import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { attempt } from "@/components/overlay";
import { Row, SwitchRow } from "@/components/Row";
import { useApp } from "@/hooks/useApp";
import { useFormat } from "@/hooks/useFormat";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { useSetting } from "@/hooks/useSetting";
import { useStorageUsed } from "@/hooks/useStorageUsed";
import { switchLock } from "@/services/lock";

import { Group } from "./Group";

export function DocumentsGroup() {
  const ctx = useApp();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const alone = useOneAtATime();
  const used = useStorageUsed();
  const appLock = useSetting("appLock");
  const lastBackupAt = useSetting("lastBackupAt");
  return (
    <Group title={t("settings.documents")} icon="shield-check-outline">
      <SwitchRow
        label={t("settings.appLock")}
        hint={t("settings.appLockHint")}
        on={appLock}
        onChange={(on) => alone(() => attempt(() => switchLock(ctx, on)))}
      />
      <Row
        label={t("backup.title")}
        hint={
          lastBackupAt
            ? t("backup.last", { date: format.date(lastBackupAt) })
            : t("settings.noBackup")
        }
        onPress={() => navigation.navigate("Backup")}
      />
      <Row
        label={t("settings.storage")}
        hint={used && t("common.documents", { count: used.count })}
        value={used && format.bytes(used.bytes)}
      />
    </Group>
  );
}
