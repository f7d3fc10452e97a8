// The Settings tab.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { HeaderCard } from "@/components/HeaderCard";
import { attempt, confirm, toast } from "@/components/overlay";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { ScrollColumn } from "@/components/ScrollColumn";
import { useApp } from "@/hooks/useApp";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { useStorageUsed } from "@/hooks/useStorageUsed";
import { deleteAllDocuments } from "@/services/library";

import { AppearanceGroup } from "../components/AppearanceGroup";
import { DocumentsGroup } from "../components/DocumentsGroup";
import { ScanningGroup } from "../components/ScanningGroup";

export function SettingsScreen() {
  const ctx = useApp();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alone = useOneAtATime();
  const used = useStorageUsed();

  async function deleteAll() {
    const sure = await confirm({
      title: t("settings.deleteAllTitle"),
      text: t("settings.deleteAllText"),
      action: t("settings.deleteAllAction"),
      danger: true,
    });
    if (!sure) return;
    await deleteAllDocuments(ctx);
    toast(t("settings.deleted"));
  }

  return (
    <Screen>
      <HeaderCard title={t("tabs.Settings")} />
      <ScrollColumn>
        <AppearanceGroup />
        <ScanningGroup />
        <DocumentsGroup />
        <Card>
          <Row
            icon="information-outline"
            label={t("settings.about")}
            hint={t("settings.aboutHint")}
            onPress={() => navigation.navigate("About")}
          />
        </Card>
        <Card>
          <Row
            danger
            icon="trash-can-outline"
            label={t("settings.deleteAll")}
            disabled={!used?.count}
            onPress={() => alone(() => attempt(deleteAll))}
          />
        </Card>
      </ScrollColumn>
    </Screen>
  );
}
