// What can be done to all the selected pages at once.
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/Chip";

interface Props {
  disabled: boolean;
  onExtract(): void;
  onRotate(): void;
  onDelete(): void;
}

export function SelectionBar({ disabled, onExtract, onRotate, onDelete }: Props) {
  const { t } = useTranslation();
  const button = { role: "button", disabled } as const;
  return (
    <ChipRow>
      <Chip {...button} icon="file-export-outline" label={t("pages.extract")} onPress={onExtract} />
      <Chip {...button} icon="rotate-right" label={t("pages.rotate")} onPress={onRotate} />
      <Chip {...button} icon="delete-outline" label={t("common.delete")} onPress={onDelete} />
    </ChipRow>
  );
}
