// A service worker that gives each stored file an address, as file:// does on a phone.
import { fileAt } from "./opfs";

interface FetchEvent extends Event {
  request: Request;
  respondWith(response: Promise<Response>): void;
}

declare const clients: { claim(): Promise<void> };

addEventListener("message", () => void clients.claim());

addEventListener("fetch", (event) => {
  const fetching = event as FetchEvent;
  const [, path] = new URL(fetching.request.url).pathname.split(/^\/stored\//);
  if (path === undefined) return;
  fetching.respondWith(
    fileAt(decodeURIComponent(path)).then(
      (file) => new Response(file),
      () => new Response(null, { status: 404 }),
    ),
  );
});
