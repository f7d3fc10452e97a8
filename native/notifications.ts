// Local notifications, on expo-notifications.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import type { Notifications, PermissionState } from "@/types/device";

const CHANNEL = "reminders";

let asked = false;

/** From Android 13 on, the status is "denied" even before the user has been asked. */
function stateOf({ granted, canAskAgain }: NotificationPermissionsStatus): PermissionState {
  if (granted) return "granted";
  return canAskAgain && !asked ? "undecided" : "denied";
}

export const notifications: Notifications = {
  permission: {
    state: () => getPermissionsAsync().then(stateOf),
    async request() {
      const answer = await requestPermissionsAsync({ ios: { allowAlert: true } });
      asked = true;
      return stateOf(answer);
    },
  },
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
