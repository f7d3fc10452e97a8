// Says why a document cannot be shown and, where its file is at fault, offers to delete the entry.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "@/components/Button";
import { askToDelete } from "@/components/dialogs";
import { Notice } from "@/components/Notice";
import { attempt } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";
import type { MessageKey } from "@/types/messages";

export function ErrorCard({ documentId, reason }: { documentId: string; reason: MessageKey }) {
  const { t } = useTranslation();
  const ctx = useApp();
  const navigation = useNavigation();

  async function deleteEntry() {
    if (await askToDelete(ctx, [documentId])) navigation.goBack();
  }

  const back: ButtonProps = { label: t("common.back"), onPress: navigation.goBack };
  const remove: ButtonProps = {
    label: t("viewer.broken.delete"),
    icon: "trash-can-outline",
    kind: "danger",
    onPress: () => attempt(deleteEntry),
  };
  return (
    <Notice
      failed
      icon="file-alert-outline"
      title={t("viewer.broken.title")}
      text={t(reason)}
      buttons={reason.startsWith("viewer.broken") ? [back, remove] : [back]}
    />
  );
}
