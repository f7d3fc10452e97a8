// Local notifications, on expo-notifications.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import type { Notifications } from "@/types/device";

import { permissionFrom } from "./permission";

const CHANNEL = "reminders";

export const notifications: Notifications = {
  permission: permissionFrom(getPermissionsAsync, () =>
    requestPermissionsAsync({ ios: { allowAlert: true } }),
  ),
  async schedule({ title, body, channel }, date) {
    if (Platform.OS === "android") {
      await setNotificationChannelAsync(CHANNEL, {
        name: channel,
        importance: AndroidImportance.DEFAULT,
      });
    }
    return scheduleNotificationAsync({
      content: { title, body },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  },
  cancelAll: cancelAllScheduledNotificationsAsync,
  onTap(listener) {
    const tapped = () => {
      clearLastNotificationResponse();
      listener();
    };
    const tapping = addNotificationResponseReceivedListener(tapped);
    if (getLastNotificationResponse()) tapped();
    return () => tapping.remove();
  },
};
