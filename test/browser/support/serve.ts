import { serveApp } from "@/bench/support/server";

export default async function serve() {
  const server = await serveApp();
  process.env.TIPAN_URL = server.url;
  return server.stop;
}
