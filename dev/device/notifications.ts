// Browser notifications. Pending ones are kept in localStorage, and fire while the tab is open.
import type { Notice, Notifications } from "@/types/device";

import { browserPermission } from "./permission";

const KEY = "pendingNotifications";

type Pending = Notice & { id: string; at: string };

const tapListeners = new Set<() => void>();
const pending = (): Pending[] => JSON.parse(localStorage.getItem(KEY) ?? "[]");
const keep = (notices: Pending[]) => localStorage.setItem(KEY, JSON.stringify(notices));
const state = () => browserPermission("notifications");

setInterval(() => {
  const isDue = ({ at }: Pending) => new Date(at) <= new Date();
  const due = pending().findLast(isDue);
  if (!due) return;
  keep(pending().filter((notice) => !isDue(notice)));
  new Notification(due.title, { body: due.body }).onclick = () =>
    tapListeners.forEach((tap) => tap());
}, 30_000);

export const notifications: Notifications = {
  permission: { state, request: () => Notification.requestPermission().then(state) },
  async schedule(notice, at) {
    const id = crypto.randomUUID();
    keep([...pending(), { ...notice, id, at: at.toISOString() }]);
    return id;
  },
  cancelAll: async () => keep([]),
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
