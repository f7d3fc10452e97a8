// A screen's ground. It shrinks above the keyboard, and sets the status bar while in front.
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FIXED } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  children: ReactNode;
  /** Dark in both themes, as the camera is. */
  night?: boolean;
}

export function Screen({ children, night }: Props) {
  const { colors, dark } = useTheme();
  const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  const backgroundColor = night ? FIXED.bar : colors.page;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor, paddingLeft, paddingRight }}
    >
      {useIsFocused() && <StatusBar style={night || dark ? "light" : "dark"} />}
      {children}
    </KeyboardAvoidingView>
  );
}
