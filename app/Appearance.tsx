// Settles the theme and the motion from the user's settings and the phone's.
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from "react-native-reanimated";

import { useSetting } from "@/hooks/useSetting";
import { ThemeContext, themeFor } from "@/hooks/useTheme";

function usePhoneReducesMotion(): boolean {
  const [reduced, setReduced] = useState(useReducedMotion());
  useEffect(() => {
    const listening = AccessibilityInfo.addEventListener("reduceMotionChanged", setReduced);
    return () => listening.remove();
  }, []);
  return reduced;
}

export function Appearance({ children }: { children: ReactNode }) {
  const chosen = useSetting("theme");
  const phoneScheme = useColorScheme();
  const phoneReduces = usePhoneReducesMotion();
  const reduceMotion = useSetting("reduceMotion") ?? phoneReduces;
  const dark = (chosen === "system" ? phoneScheme : chosen) === "dark";
  return (
    <ThemeContext value={themeFor(dark, reduceMotion)}>
      <ReducedMotionConfig mode={reduceMotion ? ReduceMotion.Always : ReduceMotion.Never} />
      {children}
    </ThemeContext>
  );
}
