// What an editing screen shows once its page has left the draft.
import { useTranslation } from "react-i18next";

import { FlatHeader } from "@/components/FlatHeader";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";

export function PageGone({ title, onClose }: { title: string; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <FlatHeader title={title} onBack={onClose} />
      <Notice
        icon="file-hidden"
        title={t("edit.goneTitle")}
        text={t("edit.goneText")}
        buttons={[{ label: t("common.close"), onPress: onClose }]}
      />
    </Screen>
  );
}
