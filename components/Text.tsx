// All text, in the bundled face that suits its script.
import { Children, isValidElement, type ReactNode, useContext } from "react";
import { Text as NativeText, type TextProps, useWindowDimensions } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { TypeLimit } from "./Bar";
import { typeFor, type Weight } from "./fonts";

interface Props extends TextProps {
  size?: number;
  weight?: Weight;
  color?: string;
  /** The quieter colour of hints and facts. */
  soft?: boolean;
  centred?: boolean;
}

function wordsOf(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => (isValidElement<TextProps>(child) ? wordsOf(child.props.children) : child))
    .join("");
}

export function Text({
  size = 15,
  weight = "regular",
  color,
  soft,
  centred,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const limit = useContext(TypeLimit);
  // Android would scale the letters and the line by different amounts, and clip vowel signs.
  const growth = Math.min(useWindowDimensions().fontScale, rest.maxFontSizeMultiplier ?? limit);
  return (
    <NativeText
      allowFontScaling={false}
      {...rest}
      style={[
        typeFor(wordsOf(rest.children), size * growth, weight),
        { color: color ?? (soft ? colors.softText : colors.text) },
        centred && { textAlign: "center" },
        style,
      ]}
    />
  );
}
