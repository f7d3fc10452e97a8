// Moves a corner or a side without dragging: one button chooses it, and four arrows move it.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Bar } from "@/components/Bar";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { choose } from "@/components/overlay";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { FIXED, SPACE, TARGET } from "@/constants/theme";
import { WAYS } from "@/constants/ways";
import type { Point } from "@/types/geometry";

import { GRIPS } from "./grips";

/** The height that the bar takes from the foot of the desk. */
export const NUDGE_BAR = TARGET + SPACE.sm;

/** In dp: about two millimetres of an A4 page that fills the screen. */
const STEP = 3;

interface Props {
  grip: number;
  onGrip(grip: number): void;
  onNudge(by: Point): void;
}

export function NudgeBar({ grip, onGrip, onNudge }: Props) {
  const { t } = useTranslation();
  const options = GRIPS.map((name, value) => ({ value, label: t(`crop.grips.${name}`) }));
  const { label } = options[grip];
  return (
    <Bar style={styles.bar}>
      <Touchable
        aria-label={t("crop.moving", { grip: label })}
        onPress={async () => onGrip((await choose(t("crop.whatToMove"), options, grip)) ?? grip)}
        style={styles.choice}
      >
        <Text
          size={13}
          weight="semibold"
          color={FIXED.white}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="menu-down" size={18} color={FIXED.white} />
      </Touchable>
      {WAYS.map(({ way, x, y }) => (
        <IconButton
          key={way}
          icon={`arrow-${way}`}
          label={t(`common.nudge.${way}`)}
          color={FIXED.white}
          onPress={() => onNudge({ x: x * STEP, y: y * STEP })}
        />
      ))}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    bottom: SPACE.sm,
    alignSelf: "center",
    width: "95%",
    maxWidth: 400,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: 12,
    backgroundColor: FIXED.pill,
  },
  choice: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    paddingLeft: 12,
  },
  label: { flexShrink: 1 },
});
