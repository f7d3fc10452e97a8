// The dot on a corner or a side. The chosen one, which the arrows move, is filled.
import { Circle } from "@shopify/react-native-skia";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import { FIXED } from "@/constants/theme";
import type { Quad } from "@/types/geometry";

import { gripPoint } from "./grips";

interface Props {
  quad: SharedValue<Quad>;
  grip: number;
  chosen: boolean;
}

export function Handle({ quad, grip, chosen }: Props) {
  const centre = useDerivedValue(() => {
    "worklet";
    return gripPoint(quad.get(), grip);
  });
  const radius = grip % 2 === 0 ? 12 : 9;
  const [ring, fill] = chosen ? [FIXED.white, FIXED.handle] : [FIXED.handle, FIXED.white];
  return (
    <>
      <Circle c={centre} r={radius} color={ring} />
      <Circle c={centre} r={radius - 2.5} color={fill} />
    </>
  );
}
