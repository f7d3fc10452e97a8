// The reminders switch, with the way to the permission while that is missing.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Chip } from "@/components/Chip";
import { attempt } from "@/components/overlay";
import { SwitchRow } from "@/components/Row";
import { SPACE } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useSetting } from "@/hooks/useSetting";
import { allowNotifications, notificationPermission, switchReminders } from "@/services/reminders";

export function RemindersRow() {
  const ctx = useApp();
  const { t } = useTranslation();
  const on = useSetting("remindersOn");
  const permission = useStore(notificationPermission(ctx));
  return (
    <>
      <SwitchRow
        label={t("settings.reminders")}
        hint={t(permission === "denied" ? "settings.blocked" : "settings.remindersHint")}
        on={on}
        onChange={(on) => attempt(() => switchReminders(ctx, on))}
      />
      {permission === "denied" && (
        <Chip
          role="button"
          icon="open-in-new"
          label={t("settings.openSettings")}
          onPress={() => attempt(() => ctx.device.system.openSettings("notifications"))}
          style={styles.link}
        />
      )}
      {permission === "undecided" && on && (
        <Chip
          role="button"
          icon="bell-outline"
          label={t("settings.allow")}
          onPress={() => attempt(() => allowNotifications(ctx))}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", marginHorizontal: SPACE.md, marginBottom: SPACE.sm },
});
