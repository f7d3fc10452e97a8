// The two brand gradients, as a view.
import { LinearGradient } from "expo-linear-gradient";
import type { ViewProps } from "react-native";

import { GRADIENTS } from "@/constants/theme";

export function Gradient({
  kind = "action",
  ...rest
}: ViewProps & { kind?: keyof typeof GRADIENTS }) {
  const end = { x: 1, y: kind === "header" ? 1 : 0 };
  return <LinearGradient colors={GRADIENTS[kind]} start={{ x: 0, y: 0 }} end={end} {...rest} />;
}
