// The real engine and image tools, asked each question once: hundreds of runs then hear the same
// answers.
import { createHash } from "node:crypto";

import { createEngine } from "@/engine/client";

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Gives a function from a request to the worker's replies. */
export function createReplay({ engine: host, files }) {
  const known = new Map();
  let chunks;
  const keep = (first) => async (path, bytes) =>
    void chunks.push({ type: "chunk", path, first, base64: Buffer.from(bytes).toString("base64") });
  const engine = createEngine({
    host,
    files: { write: keep(true), append: keep(false) },
    inForeground: () => true,
  });

  async function ask({ name, input }) {
    chunks = [];
    const ending = await engine.call(name, input).then(
      (output) => ({ type: "done", output }),
      ({ key, values, message }) => ({
        type: "failed",
        reason: message,
        message: key && { key, values },
      }),
    );
    return [...chunks, ending].map((reply) => JSON.stringify(reply));
  }

  return async (text) => {
    // Ids differ from run to run, so a request is known by its shape and the size of its file.
    const ids = text.match(UUID) ?? [];
    const blank = (filled) => filled.replace(UUID, (id) => `<${ids.indexOf(id)}>`);
    const request = JSON.parse(text);
    const key = blank(text) + (request.input.path && (await files.size(request.input.path)));
    if (!known.has(key)) known.set(key, (await ask(request)).map(blank));
    return known.get(key).map((reply) => reply.replace(/<(\d+)>/g, (_, at) => ids[at]));
  };
}

export function replayImages({ images, files }) {
  const known = new Map();
  return {
    async redraw(from, to, how) {
      const key =
        JSON.stringify(how) +
        createHash("md5")
          .update(await files.read(from))
          .digest("hex");
      if (known.has(key)) await files.write(to, known.get(key).bytes);
      else
        known.set(key, { size: await images.redraw(from, to, how), bytes: await files.read(to) });
      return known.get(key).size;
    },
  };
}
