// Opens Scan when a reminder is tapped. Mounted once, inside the navigation container.
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useApp } from "@/hooks/useApp";

export function ReminderTaps() {
  const { notifications } = useApp().device;
  const navigation = useNavigation();
  useEffect(
    () => notifications.onTap(() => navigation.navigate("Tabs", { screen: "Scan" }, { pop: true })),
    [notifications, navigation],
  );
  return null;
}
