// A layer that covers the whole screen, under a flat header of its own.
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBackButton } from "@/hooks/useBackButton";
import { useTheme } from "@/hooks/useTheme";

import { FlatHeader } from "../FlatHeader";

interface Props {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
}

export function FullPanel({ title, subtitle, onClose, children }: Props) {
  const { colors } = useTheme();
  useBackButton(true, onClose);
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => onClose()}
      style={{ flex: 1, backgroundColor: colors.page }}
    >
      <FlatHeader title={title} subtitle={subtitle} onBack={onClose} />
      {children}
    </View>
  );
}
