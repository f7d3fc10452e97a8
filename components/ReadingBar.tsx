// Floats over a document while its text is read, and offers to go on with a run that stopped.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { COLUMN, SHADOWS, SPACE } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useReading } from "@/hooks/useReading";
import { useTheme } from "@/hooks/useTheme";
import { say } from "@/services/language";
import { continueReading, stopReading } from "@/services/ocr";

import { Bar } from "./Bar";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { LiveText } from "./LiveText";
import { attempt } from "./overlay";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

interface Props {
  documentId: string;
  /** How far above its parent's bottom edge it floats. */
  bottom?: number;
}

export function ReadingBar({ documentId, bottom = 12 }: Props) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const ctx = useApp();
  const reading = useReading(documentId);
  const [closed, setClosed] = useState(false);
  const running = reading.state === "running";
  if (running && closed) setClosed(false);
  if (reading.state === "idle" || closed) return null;

  const detail = running
    ? t("common.pageOf", { page: reading.page + 1, total: reading.total })
    : say(reading.reason ?? { key: "text.finishedKept" });
  const act = running ? stopReading : continueReading;
  return (
    <Bar style={[styles.place, { bottom }]}>
      <Card style={[styles.bar, { borderColor: dark ? colors.outline : colors.border }]}>
        <View style={styles.words}>
          <LiveText size={14} weight="semibold">
            {t(running ? "text.reading" : "text.stopped")}
          </LiveText>
          {running && (
            <ProgressBar label={t("text.reading")} done={reading.done} total={reading.total} />
          )}
          <Text size={12} soft>
            {detail}
          </Text>
        </View>
        <Button
          kind="plain"
          label={t(running ? "common.cancel" : "text.continue")}
          onPress={() => void attempt(() => act(ctx, documentId))}
          style={[styles.action, !running && styles.tight]}
        />
        {!running && (
          <IconButton icon="close" label={t("text.hideBar")} onPress={() => setClosed(true)} />
        )}
      </Card>
    </Bar>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: SPACE.md,
    right: SPACE.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: COLUMN - 2 * SPACE.md,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: 20,
    borderWidth: 1,
    boxShadow: SHADOWS.large,
  },
  words: { flex: 1, gap: 3 },
  action: { maxWidth: "45%" },
  tight: { paddingHorizontal: 6 },
});
