import { startBehindGate, switchLock, unlock } from "@/services/lock";
import { getSettings } from "@/services/settings";
import { sample, startApp, testDevice } from "@/test/support/device";

async function start(device = testDevice()) {
  const { ctx, gate } = await startBehindGate(device, startApp);
  const show = (inForeground) =>
    device.system.onForegroundChange.mock.calls.forEach(([listener]) => listener(inForeground));
  return { ctx, gate, device, show, locked: () => gate.getState().locked };
}

async function startWithLock() {
  const app = await start();
  await switchLock(app.ctx, true);
  return app;
}

afterEach(() => jest.useRealTimers());

test("the lock is off by default", async () => {
  const { show, locked } = await start();
  show(false);
  expect(locked()).toBe(false);
});

test("leaving or restarting locks the app, and only the owner opens it", async () => {
  const { ctx, gate, device, show, locked } = await startWithLock();
  expect(device.lock.hideFromSwitcher).toHaveBeenLastCalledWith(true);
  show(false);
  expect(locked()).toBe(true);

  device.lock.unlock.mockResolvedValueOnce(false);
  await unlock(ctx, gate);
  expect(locked()).toBe(true);
  await unlock(ctx, gate);
  expect(locked()).toBe(false);
  expect((await start(device)).locked()).toBe(true);
});

test.each([
  [1, false],
  [30, true],
])("after %i minutes in our own picker, locked is %s", async (minutes, expected) => {
  const { ctx, device, show, locked } = await startWithLock();
  jest.useFakeTimers();
  device.pickers.pdfs.mockImplementation(async () => {
    show(false);
    jest.setSystemTime(Date.now() + minutes * 60_000);
    return [];
  });
  await ctx.device.pickers.pdfs();
  show(true);
  expect(locked()).toBe(expected);
});

test("a file from another app waits until the app is unlocked", async () => {
  const { ctx, gate, device, show } = await startWithLock();
  const received = jest.fn();
  ctx.device.sharing.onReceive(received);
  show(false);
  device.sharing.onReceive.mock.lastCall[0]([sample("Office papers.pdf")]);
  expect(received).not.toHaveBeenCalled();

  await unlock(ctx, gate);
  expect(received.mock.calls).toEqual([[[sample("Office papers.pdf")]]]);
});

test("removing the phone's passcode locks nobody out, and the lock can't be set without one", async () => {
  const { ctx, gate, device, show, locked } = await startWithLock();
  show(false);
  device.lock.available.mockResolvedValue(false);
  device.lock.unlock.mockResolvedValue(false);
  await unlock(ctx, gate);
  expect(locked()).toBe(false);

  await switchLock(ctx, false);
  await expect(switchLock(ctx, true)).rejects.toMatchObject({ key: "lock.noPasscode" });
  expect(getSettings(ctx).appLock).toBe(false);
});
