// The dark bar of eight tools, with the choices of the one that is on above it.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Bar } from "@/components/Bar";
import { exportDocument, shareDocuments } from "@/components/export";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { COLUMN, FIXED, SPACE } from "@/constants/theme";

import { TOOL_ICONS } from "./icons";
import { ToolOptions } from "./ToolOptions";
import { useVisit, useVisitState } from "../../hooks/useVisit";
import { setMode } from "../../store/visit";

const MODES = ["highlight", "underline", "text", "eraser", "search"] as const;

/** In dp. With less, eight targets and their labels need two rows. */
const ONE_ROW = 360;

interface ToolProps {
  name: keyof typeof TOOL_ICONS;
  /** Absent for a tool that does not stay on. */
  on?: boolean;
  onPress(): void;
}

function ToolButton({ name, on, onPress, style }: ToolProps & Pick<TouchableProps, "style">) {
  const { t } = useTranslation();
  const color = on ? FIXED.white : FIXED.onBar;
  return (
    <Touchable aria-expanded={on} onPress={() => onPress()} style={[styles.tool, style]}>
      <View style={[styles.pill, on && styles.on]}>
        <Icon name={TOOL_ICONS[name]} size={20} color={color} />
      </View>
      <Text size={11} color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {t(`viewer.tools.${name}`)}
      </Text>
    </Touchable>
  );
}

export function Toolbar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const twoRows = width < ONE_ROW * Math.max(1, fontScale);
  const visit = useVisit();
  const mode = useVisitState("mode");
  const documentId = visit.document.id;

  const tools: ToolProps[] = [
    ...MODES.map((name) => ({
      name,
      on: name === mode,
      onPress: () => setMode(visit, name === mode ? null : name),
    })),
    { name: "ocr", onPress: () => navigation.navigate("OcrResult", { documentId }) },
    { name: "share", onPress: () => shareDocuments(visit.ctx, [documentId]) },
    { name: "export", onPress: () => exportDocument(visit.ctx, documentId) },
  ];
  return (
    <Bar style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View style={styles.column}>
        {mode !== null && mode !== "search" && <ToolOptions tool={mode} />}
        <View
          role="toolbar"
          aria-label={t("viewer.tools.title")}
          style={[styles.tools, twoRows && styles.wrapped]}
        >
          {tools.map((tool) => (
            <ToolButton key={tool.name} {...tool} style={twoRows && styles.quarter} />
          ))}
        </View>
      </View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", backgroundColor: FIXED.bar },
  column: { width: "100%", maxWidth: COLUMN },
  tools: { flexDirection: "row", paddingVertical: SPACE.xs },
  wrapped: { flexWrap: "wrap" },
  tool: { flexGrow: 1, flexShrink: 1, minHeight: 48, alignItems: "center" },
  quarter: { flexBasis: "24%" },
  pill: { paddingVertical: SPACE.xs, paddingHorizontal: 10, borderRadius: 14 },
  on: { backgroundColor: FIXED.barActive },
  // With a fixed line height, iOS can shrink a label that fits down to 4 points.
  label: { lineHeight: undefined, marginHorizontal: 1.5, letterSpacing: -0.45 },
});
