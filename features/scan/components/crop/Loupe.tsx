// Magnifies what the finger hides, in the top corner that is further from it.
import { Circle, Fill, Group, Points, rect, rrect } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";

import { FIXED, SPACE } from "@/constants/theme";
import type { Point, Size } from "@/types/geometry";

const RADIUS = 56;
const ZOOM = 3;

interface Props {
  frame: Size;
  /** Null while nothing is held. */
  focus: DerivedValue<Point | null>;
  outline: DerivedValue<Point[]>;
  /** The photo. */
  children: ReactNode;
}

export function Loupe({ frame: { width }, focus, outline, children }: Props) {
  const place = useDerivedValue(() => {
    "worklet";
    const at = focus.get();
    const inset = RADIUS + SPACE.sm;
    return [
      { translateX: at && at.x < width / 2 ? width - inset : inset },
      { translateY: at ? inset : -inset },
    ];
  });
  const magnify = useDerivedValue(() => {
    "worklet";
    const { x, y } = focus.get() ?? { x: 0, y: 0 };
    return [{ scale: ZOOM }, { translateX: -x }, { translateY: -y }];
  });

  return (
    <Group transform={place}>
      <Group clip={rrect(rect(-RADIUS, -RADIUS, 2 * RADIUS, 2 * RADIUS), RADIUS, RADIUS)}>
        <Fill color={FIXED.bar} />
        <Group transform={magnify}>
          {children}
          <Points points={outline} mode="polygon" color={FIXED.handle} strokeWidth={2 / ZOOM} />
        </Group>
      </Group>
      <Group style="stroke" strokeWidth={2}>
        <Circle cx={0} cy={0} r={RADIUS} color={FIXED.white} />
        <Circle cx={0} cy={0} r={7} color={FIXED.handle} />
      </Group>
    </Group>
  );
}
