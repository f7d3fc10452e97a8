// Hosts the engine's worker in a hidden WebView: a new one for each life of the worker.
import { useEffect, useRef } from "react";
import { WebView, type WebViewMessageEvent } from "react-native-webview";
import { create } from "zustand";

import { FOLDERS } from "@/constants/files";
import { SIGNALS } from "@/engine/host/signals";
import type { EngineEvents, EngineHost, EngineLink } from "@/types/engine";

import { installEngine } from "./install";
import { dataFolder, uriOf } from "../places";

interface Life {
  id: number;
  events: EngineEvents;
  onReady(send: EngineLink["send"]): void;
}

const SOURCE = { uri: uriOf(`${FOLDERS.engine}/host.html`) };

/** Any other list would hand the addresses that it refuses to the phone's browser. */
const EVERY_ORIGIN = ["*"];

const useHost = create<{ life: Life | null }>(() => ({ life: null }));
let lives = 0;

function HostPage({ events, onReady }: Life) {
  const view = useRef<WebView>(null);
  // Android may take every view away and leave the JavaScript running.
  useEffect(() => events.onDeath, [events]);

  function receive({ nativeEvent: { data } }: WebViewMessageEvent) {
    if (data === SIGNALS.ready) onReady((text) => view.current?.postMessage(text));
    else if (data === SIGNALS.died) events.onDeath();
    else events.onMessage(data);
  }

  return (
    <WebView
      ref={view}
      source={SOURCE}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={dataFolder.uri}
      originWhitelist={EVERY_ORIGIN}
      // iOS may spell the page's own address with /private in front.
      onShouldStartLoadWithRequest={({ url }) => /^file:\/\/\/.*\/host\.html$/.test(url)}
      cacheEnabled={false}
      onMessage={receive}
      onError={events.onDeath}
      onRenderProcessGone={events.onDeath}
      onContentProcessDidTerminate={events.onDeath}
    />
  );
}

function View() {
  const { life } = useHost();
  return life && <HostPage key={life.id} {...life} />;
}

async function start({ onMessage, onDeath }: EngineEvents): Promise<EngineLink> {
  const id = ++lives;
  const stop = () => useHost.setState(({ life }) => ({ life: life?.id === id ? null : life }));
  const events = {
    onMessage,
    // A page that dies before it is ready has given no link by which to stop it.
    onDeath() {
      stop();
      onDeath();
    },
  };
  await installEngine();
  return new Promise((resolve) => {
    useHost.setState({ life: { id, events, onReady: (send) => resolve({ send, stop }) } });
  });
}

export const engine: EngineHost = { start, View };
