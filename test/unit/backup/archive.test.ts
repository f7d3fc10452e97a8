import { crc32 } from "node:zlib";

import { strToU8, zipSync } from "fflate";

import { extractEntry, listZip, writeZip } from "@/services/archive";
import { startApp } from "@/test/support/device";

async function extracted(ctx, name) {
  const { files } = ctx;
  const entry = (await listZip(files, "all.zip")).get(name);
  await extractEntry(ctx, { archive: "all.zip", entry, to: "out", onSlice: async () => {} });
  return Buffer.from(await files.read("out"));
}

test.each([
  ["nothing", new Uint8Array()],
  ["a ZIP of its own", zipSync({ "inner.txt": strToU8("PK\x07\x08") }, { level: 0 })],
  ["exactly two slices", new Uint8Array(1024 * 1024).map((_, at) => at % 251)],
])("a file that holds %s comes back whole", async (_, bytes) => {
  const ctx = await startApp();
  await ctx.files.write("in", bytes);
  await writeZip(
    ctx,
    "all.zip",
    ["first", "पावती"].map((name) => ({ name, path: "in" })),
  );
  expect((await extracted(ctx, "पावती")).equals(bytes)).toBe(true);
});

test("an archive of more than 65,535 files is read to its last", async () => {
  const ctx = await startApp();
  const files = Array.from({ length: 65_600 }, (_, at) => [`f${at}`, strToU8(String(at))]);
  await ctx.files.write("all.zip", zipSync(Object.fromEntries(files), { level: 0 }));
  expect(String(await extracted(ctx, "f65599"))).toBe("65599");
});

test.each(["alive", "dead"])("checksums are zlib's with the engine %s", async (engine) => {
  const ctx = await startApp();
  if (engine === "dead") ctx.device.engine.start = () => Promise.reject(new Error("No WebView"));
  const bytes = new Uint8Array(700_000).map((_, at) => at % 253);
  await ctx.files.write("in", bytes);
  await writeZip(ctx, "all.zip", [{ name: "a.pdf", path: "in" }]);
  expect((await listZip(ctx.files, "all.zip")).get("a.pdf").crc).toBe(crc32(bytes));
});
