import { Cancelled } from "@/core/jobs";
import { createEngine } from "@/engine/client";

const DOWN = { key: "errors.engineDown" };

/** An engine whose workers answer only when the test does. */
function setUp() {
  const workers = [];
  const files = { write: jest.fn(async () => {}), append: jest.fn(async () => {}) };
  const inForeground = jest.fn(() => true);
  const start = jest.fn(async ({ onMessage, onDeath }) => {
    const say = (reply) => onMessage(JSON.stringify(reply));
    const worker = { heard: [], say, die: onDeath, stop: jest.fn() };
    workers.push(worker);
    return { send: (text) => worker.heard.push(text), stop: worker.stop };
  });
  const engine = createEngine({ host: { start }, files, inForeground });
  const call = (path, options) =>
    engine.call("inspectPdf", { path }, options).catch((error) => error);
  return { workers, files, inForeground, start, call };
}

const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(1000 * seconds);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("what is on screen goes first, and a call that is cancelled in line never runs", async () => {
  const { workers, call } = setUp();
  const leaving = new AbortController();
  call("running");
  call("background", { priority: "background" });
  call("user");
  const left = call("left", { priority: "screen", signal: leaving.signal });
  call("screen", { priority: "screen" });
  leaving.abort();
  for (let answered = 0; answered < 4; answered++) {
    await pass();
    workers[0].say({ type: "done" });
  }
  const order = workers[0].heard.map((text) => JSON.parse(text).input.path);
  expect(order).toEqual(["running", "screen", "user", "background"]);
  expect(await left).toBeInstanceOf(Cancelled);
});

test.each([
  ["keeps a worker that answers soon", 1, 0],
  ["ends a worker that does not", 2, 1],
])("cancelling %s", async (_, seconds, stops) => {
  const { workers, call } = setUp();
  const leaving = new AbortController();
  const outcome = call("a", { signal: leaving.signal });
  await pass();
  leaving.abort();
  await pass(seconds);
  workers[0].say({ type: "done" });
  expect(await outcome).toBeInstanceOf(Cancelled);
  await pass(5);
  expect(workers[0].stop).toHaveBeenCalledTimes(stops);
});

test("a death fails only the running call, and a dead worker's last words are ignored", async () => {
  const { workers, call } = setUp();
  const [first, second] = [call("a"), call("b")];
  await pass();
  workers[0].die();
  await pass();
  workers[0].say({ type: "done", output: "late" });
  workers[1].say({ type: "done", output: "fresh" });
  expect(await first).toMatchObject(DOWN);
  expect(await second).toBe("fresh");
});

test("a worker that cannot start is tried again for the next call", async () => {
  const { workers, start, call } = setUp();
  start.mockRejectedValueOnce(new Error("No WebView"));
  expect(await call("a")).toMatchObject(DOWN);
  call("b");
  await pass();
  expect(workers[0].heard).toHaveLength(1);
});

test("silence ends a worker, but only silence in the foreground", async () => {
  const { workers, inForeground, call } = setUp();
  const outcome = call("a");
  await pass(80);
  workers[0].say({ type: "alive" });
  await pass(80);
  inForeground.mockReturnValue(false);
  await pass(300);
  expect(workers[0].stop).not.toHaveBeenCalled();
  inForeground.mockReturnValue(true);
  await pass(10);
  expect(await outcome).toMatchObject(DOWN);
});

test("a chunk is acknowledged once stored, and a full disk fails the call with its cause", async () => {
  const { workers, files, call } = setUp();
  files.append.mockRejectedValue(new Error("ENOSPC"));
  const outcome = call("a");
  await pass();
  workers[0].say({ type: "chunk", path: "out", first: true, base64: "AQI=" });
  workers[0].say({ type: "chunk", path: "out", first: false, base64: "Aw==" });
  expect(await outcome).toMatchObject({ message: "ENOSPC" });
  expect(files.write).toHaveBeenCalledWith("out", Uint8Array.of(1, 2));
  expect(workers[0].heard.slice(1)).toEqual(["stored"]);
});
