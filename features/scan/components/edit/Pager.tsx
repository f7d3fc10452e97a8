// The previous and next page, on the dark pill over the page.
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { FIXED } from "@/constants/theme";

interface Props {
  index: number;
  count: number;
  onTurn(index: number): void;
}

export function Pager({ index, count, onTurn }: Props) {
  const { t } = useTranslation();
  if (count < 2) return null;
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t("edit.previous")}
        color={FIXED.white}
        disabled={index === 0}
        onPress={() => onTurn(index - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t("edit.next")}
        color={FIXED.white}
        disabled={index === count - 1}
        onPress={() => onTurn(index + 1)}
      />
    </>
  );
}
