// Hosts the engine in a process of its own, as the WebView is on a phone.
import { type ChildProcess, fork } from "node:child_process";

import type { EngineHost } from "@/types/engine";

export function nodeEngine(root: string): EngineHost & { kill(): void } {
  let running: ChildProcess | undefined;
  return {
    async start({ onMessage, onDeath }) {
      const worker = fork("test/support/engineProcess.js", [root], { execArgv: [] });
      running = worker.on("message", onMessage).on("exit", onDeath).on("error", onDeath);
      return { send: (text) => void worker.send(text), stop: () => void worker.kill() };
    },
    kill: () => void running?.kill("SIGKILL"),
  };
}
