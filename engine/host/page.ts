// The script of the page that the phone's hidden WebView loads from the engine's folder.
import { FOLDERS } from "@/constants/files";

import { addressIn } from "./address";
import { relay } from "./relay";
import { SIGNALS } from "./signals";

declare const ReactNativeWebView: { postMessage(text: string): void };

const dataFolder = new URL("..", location.href).href;
const tell = (text: string) => ReactNativeWebView.postMessage(text);
const onDeath = () => tell(SIGNALS.died);

/** By XMLHttpRequest, since a WebView's fetch refuses file addresses. */
function openFile(path: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("GET", addressIn(dataFolder, path));
    request.responseType = "blob";
    request.onload = () => resolve(request.response);
    request.onerror = reject;
    request.send();
  });
}

async function host(): Promise<void> {
  const script = new Blob([await openFile(`${FOLDERS.engine}/worker.script`)], {
    type: "text/javascript",
  });
  // Its name tells the worker where it may read large files by itself.
  const worker = new Worker(URL.createObjectURL(script), { name: dataFolder });
  const link = relay(worker, openFile, { onMessage: tell, onDeath });
  // Android sends to the document and iOS to the window. Capturing hears both.
  addEventListener("message", ({ data }) => link.send(data), { capture: true });
  tell(SIGNALS.ready);
}

host().catch(onDeath);
