// The two crops that need no dragging: the page that was found, and the whole photo.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Bar } from "@/components/Bar";
import { Chip, ChipGroup } from "@/components/Chip";
import { Text } from "@/components/Text";
import { GUTTER, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { DraftPage } from "@/types/draft";
import type { Quad } from "@/types/geometry";

interface Props {
  page: DraftPage;
  corners: Quad | null;
  onChange(corners: Quad | null): void;
}

export function sameCrop(a: Quad | null, b: Quad | null): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

export function CropModes({ page: { foundCorners, steps, kind }, corners, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const missed = !foundCorners && kind !== "saved" && !steps.includes("crop");
  return (
    <Bar style={[styles.panel, { backgroundColor: colors.card }]}>
      <Text size={13} soft centred>
        {t(missed ? "crop.notFound" : "crop.hint")}
      </Text>
      <ChipGroup label={t("crop.title")}>
        <Chip
          icon="auto-fix"
          label={t("crop.auto")}
          disabled={!foundCorners}
          chosen={corners !== null && sameCrop(corners, foundCorners)}
          onPress={() => onChange(foundCorners)}
        />
        <Chip
          icon="crop-free"
          label={t("crop.whole")}
          chosen={corners === null}
          onPress={() => onChange(null)}
        />
      </ChipGroup>
    </Bar>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
});
