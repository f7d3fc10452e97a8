// The one icon set. Icons are decoration: the control around one carries the label.
import Glyphs from "@expo/vector-icons/MaterialCommunityIcons";

import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof Glyphs.glyphMap;

export const ICON_FONT = Glyphs.font;

export function Icon({
  name,
  size = 22,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  const { colors } = useTheme();
  return <Glyphs name={name} size={size} color={color ?? colors.text} aria-hidden />;
}
