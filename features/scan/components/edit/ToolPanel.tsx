// The three tools, under the options of the one in hand.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Bar } from "@/components/Bar";
import { Segments } from "@/components/Segments";
import { COLUMN, GUTTER, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import type { Tools } from "../../store/edit/tools";

const TOOLS = [
  { value: "filter", icon: "auto-fix" },
  { value: "eraser", icon: "eraser" },
  { value: "brush", icon: "brush" },
] as const;

interface Props {
  tool: Tools["tool"];
  onTool(tool: Tools["tool"]): void;
  children: ReactNode;
}

export function ToolPanel({ tool, onTool, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Bar style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <View style={styles.column}>
        {children}
        <View style={styles.tools}>
          <Segments
            label={t("edit.tool")}
            options={TOOLS.map((each) => ({ ...each, label: t(`edit.tools.${each.value}`) }))}
            chosen={tool === "dropper" ? "brush" : tool}
            onChange={onTool}
          />
        </View>
      </View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", paddingTop: SPACE.xs, borderTopWidth: 1 },
  column: { width: "100%", maxWidth: COLUMN },
  tools: { padding: GUTTER, paddingTop: SPACE.xs },
});
