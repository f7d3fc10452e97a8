// Backup and restore, with the reason to bother.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { HeaderCard } from "@/components/HeaderCard";
import { Screen } from "@/components/Screen";
import { ScrollColumn } from "@/components/ScrollColumn";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useSetting } from "@/hooks/useSetting";
import { useStorageUsed } from "@/hooks/useStorageUsed";
import type { ScreenProps } from "@/types/routes";

import { useBackup } from "../hooks/useBackup";

export function BackupScreen({ navigation }: ScreenProps<"Backup">) {
  const { t } = useTranslation();
  const format = useFormat();
  const lastBackupAt = useSetting("lastBackupAt");
  const used = useStorageUsed();
  const { startBackup, startRestore } = useBackup();
  const subtitle =
    used && `${t("common.documents", { count: used.count })} • ${format.bytes(used.bytes)}`;
  return (
    <Screen>
      <HeaderCard title={t("backup.title")} subtitle={subtitle} onBack={navigation.goBack} />
      <ScrollColumn>
        <Text style={styles.why}>{t("backup.why")}</Text>
        <Card style={styles.card}>
          <Text role="heading" size={16} weight="semibold">
            {lastBackupAt
              ? t("backup.last", { date: format.date(lastBackupAt) })
              : t("backup.never")}
          </Text>
          <Text size={14} soft>
            {t("backup.backUpHint")}
          </Text>
          <Button
            icon="archive-arrow-down-outline"
            label={t("backup.backUp")}
            disabled={!used?.count}
            onPress={startBackup}
          />
        </Card>
        <Card style={styles.card}>
          <Text role="heading" size={16} weight="semibold">
            {t("backup.restoreTitle")}
          </Text>
          <Text size={14} soft>
            {t("backup.restoreHint")}
          </Text>
          <Button
            kind="outline"
            icon="backup-restore"
            label={t("backup.restore")}
            onPress={startRestore}
          />
        </Card>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  why: { paddingHorizontal: SPACE.sm },
  card: { gap: 10, padding: SPACE.md },
});
