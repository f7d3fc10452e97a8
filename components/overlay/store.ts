// What is drawn above the screens. It is never a Modal, which breaks iOS pickers opened from it.
import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

interface Layer {
  id: number;
  content: ReactNode;
  close(): void;
}

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface Overlay {
  layers: Layer[];
  toast: { id: number; text: string; action?: ToastAction } | null;
}

export const useOverlay = create<Overlay>(() => ({ layers: [], toast: null }));

let nextId = 0;

/** Shows a dialog, sheet or menu until it calls `close`, and gives what it closed with. */
export function present<Answer = void>(
  draw: (close: (answer?: Answer) => void) => ReactNode,
): Promise<Answer | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = nextId++;
    const close = (answer?: Answer) => {
      useOverlay.setState(({ layers }) => ({ layers: layers.filter((shown) => shown.id !== id) }));
      resolve(answer);
    };
    const layer = { id, content: draw(close), close };
    useOverlay.setState(({ layers }) => ({ layers: [...layers, layer], toast: null }));
  });
}

export function toast(text: string, action?: ToastAction): void {
  useOverlay.setState({ toast: { id: nextId++, text, action } });
}

export function hideToast(): void {
  useOverlay.setState({ toast: null });
}

/** A toast's action belongs to the screen that offered it, and would cover the next one's tools. */
export function withdrawOffer(): void {
  if (useOverlay.getState().toast?.action) hideToast();
}
