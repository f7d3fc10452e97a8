// Shows a copy that was made to fit a limit, with its real size, before it leaves.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { formatBytes } from "@/core/format/bytes";
import { useTheme } from "@/hooks/useTheme";
import type { Copy } from "@/services/export";

import type { ButtonProps } from "../Button";
import { Footer } from "../Footer";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { PreviewPage } from "./PreviewPage";
import { LiveText } from "../LiveText";
import { FullPanel } from "../overlay";

interface Props {
  copies: Copy[];
  limit: number;
  buttons: ButtonProps[];
  onBack(): void;
}

export function Preview({ copies, limit, buttons, onBack }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [at, setAt] = useState(0);
  const pages = copies.flatMap((copy) => copy.pages.map((_, index) => ({ copy, index })));
  const { copy } = pages[at];
  const place = t("common.pageOf", { page: at + 1, total: pages.length });

  return (
    <FullPanel title={t("export.preview")} subtitle={copy.fileName} onClose={onBack}>
      <View accessible style={[styles.verdict, { backgroundColor: colors.successTint }]}>
        <Icon name="check-circle-outline" color={colors.success} />
        <View style={styles.fill}>
          <Text size={16} weight="semibold" color={colors.success}>
            {t("export.fits", { size: formatBytes(copy.bytes), limit: formatBytes(limit) })}
          </Text>
          <Text size={13}>{t("export.checkIt")}</Text>
        </View>
      </View>
      <View style={styles.fill}>
        <PreviewPage key={at} {...pages[at]} label={place} />
      </View>
      {pages.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t("common.previousPage")}
            disabled={at === 0}
            onPress={() => setAt(at - 1)}
          />
          <LiveText size={14} weight="semibold">
            {place}
          </LiveText>
          <IconButton
            icon="chevron-right"
            label={t("common.nextPage")}
            disabled={at === pages.length - 1}
            onPress={() => setAt(at + 1)}
          />
        </View>
      )}
      <Footer buttons={buttons} />
    </FullPanel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  verdict: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.md },
});
