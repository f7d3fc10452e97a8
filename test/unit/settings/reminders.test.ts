import { importPdf } from "@/services/import";
import { allowNotifications, notificationPermission, switchReminders } from "@/services/reminders";
import { reminderDates } from "@/services/reminders/dates";
import { changeSettings, getSettings } from "@/services/settings";
import { sample, startApp, testDevice } from "@/test/support/device";
import { fc } from "@/test/support/property";

const DAY = 86_400_000;
const settled = () => new Promise((resume) => setImmediate(resume));
const daysAfter = (since, { pending }) =>
  pending.slice(0, 3).map(({ at }) => Math.round((at - new Date(since)) / DAY));

function undecidedDevice(answer) {
  const device = testDevice();
  const { state, request } = device.notifications.permission;
  state.mockResolvedValue("undecided");
  request.mockImplementation(async () => state.mockResolvedValue(answer)());
  return device;
}

test("the next reminder is always ahead, by two days at most", () => {
  const date = fc.date({ min: new Date(2020, 0), max: new Date(2030, 0), noInvalidDate: true });
  fc.assert(
    fc.property(date, fc.integer({ min: 0, max: 900 * DAY }), (since, later) => {
      const now = new Date(+since + later);
      const wait = reminderDates(since, now)[0] - now;
      return wait > 0 && wait <= 2 * DAY + 3_600_000;
    }),
  );
});

test("reminders count from the install, then from each new scan, and off cancels them all", async () => {
  const ctx = await startApp();
  await settled();
  expect(daysAfter(getSettings(ctx).installedAt, ctx.device)).toEqual([2, 4, 6]);

  const lastScanAt = new Date(Date.now() - 5 * DAY).toISOString();
  await changeSettings(ctx, { lastScanAt });
  await settled();
  expect(daysAfter(lastScanAt, ctx.device)).toEqual([6, 8, 10]);
  expect(getSettings(ctx).reminderId).toBe("1");

  await switchReminders(ctx, false);
  expect(ctx.device.pending).toEqual([]);
  expect(getSettings(ctx).reminderId).toBeNull();
});

test("pending reminders follow the app's language", async () => {
  const ctx = await startApp();
  await changeSettings(ctx, { language: "mr" });
  await settled();
  expect(new Set(ctx.device.pending.map(({ title }) => title))).toEqual(
    new Set(["काही स्कॅन करायचे आहे?"]),
  );
});

test("the permission is asked for after the first document, and not before", async () => {
  const ctx = await startApp(undecidedDevice("granted"));
  await settled();
  expect(ctx.device.notifications.permission.request).not.toHaveBeenCalled();
  expect(ctx.device.pending).toEqual([]);

  await importPdf(ctx, sample("Office papers.pdf"), { ocr: false });
  await settled();
  expect(ctx.device.notifications.permission.request).toHaveBeenCalledTimes(1);
  expect(ctx.device.pending).not.toEqual([]);
});

test("a permission given in the phone's settings is noticed on return", async () => {
  const ctx = await startApp(undecidedDevice("denied"));
  await allowNotifications(ctx);
  expect(notificationPermission(ctx).getState()).toBe("denied");

  ctx.device.notifications.permission.state.mockResolvedValue("granted");
  for (const [listener] of ctx.device.system.onForegroundChange.mock.calls) listener(true);
  await settled();
  expect(notificationPermission(ctx).getState()).toBe("granted");
  expect(ctx.device.pending).not.toEqual([]);
});
