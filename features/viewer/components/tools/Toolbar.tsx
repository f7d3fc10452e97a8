// The dark bar of eight tools, with the choices of the one that is on above it.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { exportDocument, shareDocuments } from "@/components/export";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { COLUMN, FIXED, SPACE } from "@/constants/theme";

import { TOOL_ICONS } from "./icons";
import { ToolOptions } from "./ToolOptions";
import { useVisit, useVisitState } from "../../hooks/useVisit";
import { setMode } from "../../store/visit";

const MODES = ["highlight", "underline", "text", "eraser", "search"] as const;

/** In dp. With less, eight targets and their labels need two rows. */
const ONE_ROW = 360;

interface Props {
  name: keyof typeof TOOL_ICONS;
  on?: boolean;
  onPress(): void;
}

function ToolButton({ name, on, onPress }: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const color = on ? FIXED.white : FIXED.onBar;
  return (
    <Touchable
      aria-expanded={on}
      onPress={() => onPress()}
      style={[
        styles.tool,
        width < ONE_ROW * Math.max(1, fontScale) && styles.quarter,
        on && styles.on,
      ]}
    >
      <Icon name={TOOL_ICONS[name]} color={color} />
      <Text
        size={11}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {t(`viewer.tools.${name}`)}
      </Text>
    </Touchable>
  );
}

export function Toolbar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useVisit();
  const mode = useVisitState("mode");
  const { ctx, document } = visit;
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View style={styles.column}>
        {mode !== null && mode !== "search" && <ToolOptions tool={mode} />}
        <View role="toolbar" aria-label={t("viewer.tools.title")} style={styles.tools}>
          {MODES.map((name) => (
            <ToolButton
              key={name}
              name={name}
              on={name === mode}
              onPress={() => setMode(visit, name === mode ? null : name)}
            />
          ))}
          <ToolButton
            name="ocr"
            onPress={() => navigation.navigate("OcrResult", { documentId: document.id })}
          />
          <ToolButton name="share" onPress={() => shareDocuments(ctx, [document.id])} />
          <ToolButton name="export" onPress={() => exportDocument(ctx, document.id)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", backgroundColor: FIXED.bar },
  column: { width: "100%", maxWidth: COLUMN },
  tools: { flexDirection: "row", flexWrap: "wrap", paddingVertical: SPACE.xs },
  tool: { flexGrow: 1, minHeight: 48, alignItems: "center", borderRadius: 10 },
  quarter: { flexBasis: "24%" },
  on: { backgroundColor: FIXED.barActive },
  label: { letterSpacing: -0.3 },
});
