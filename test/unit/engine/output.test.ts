import path from "node:path";

import { writeHeavyPdf } from "@/bench/support/heavyPdf";
import { createEngine } from "@/engine/client";

import { testDevice } from "../../support/device";
import { pdfFaults } from "../../support/readers";

test("the worker never gets more than four chunks ahead of a slow disk", async () => {
  const device = testDevice();
  await writeHeavyPdf(path.join(device.root, "in.pdf"), 10);
  let [waiting, most] = [0, 0];
  const start = ({ onMessage, onDeath }) =>
    device.engine.start({
      onDeath,
      onMessage(text) {
        if (JSON.parse(text).type === "chunk") most = Math.max(most, ++waiting);
        onMessage(text);
      },
    });
  async function append(file, bytes) {
    await new Promise((resolve) => setTimeout(resolve, 30));
    await device.files.append(file, bytes);
    waiting--;
  }
  const engine = createEngine({
    host: { start },
    files: { write: append, append },
    inForeground: () => true,
  });

  await engine.call("rewritePdf", { path: "in.pdf", to: "out.pdf" });
  expect(most).toBeLessThanOrEqual(4);
  expect(await device.files.size("out.pdf")).toBeGreaterThan(3_900_000);
  expect(pdfFaults(path.join(device.root, "out.pdf"))).toBe("");
});
