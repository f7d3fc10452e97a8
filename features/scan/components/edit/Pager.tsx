// The previous and next page, at the foot of the stage. They stay while a page loads or fails.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { FIXED, SPACE, TARGET } from "@/constants/theme";

const WAYS = [
  { by: -1, side: "left", label: "common.previousPage" },
  { by: 1, side: "right", label: "common.nextPage" },
] as const;

interface Props {
  pageIds: string[];
  index: number;
  onTurn(pageId: string): void;
  children: ReactNode;
}

export function Pager({ pageIds, index, onTurn, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.stage}>
      {children}
      {pageIds.length > 1 &&
        WAYS.map(({ by, side, label }) => (
          <IconButton
            key={side}
            icon={`chevron-${side}`}
            label={t(label)}
            color={FIXED.white}
            disabled={!pageIds[index + by]}
            onPress={() => onTurn(pageIds[index + by])}
            style={[styles.button, { [side]: SPACE.sm }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  button: {
    position: "absolute",
    bottom: SPACE.sm,
    borderRadius: TARGET,
    backgroundColor: FIXED.toast,
  },
});
