// The browser lets one tab at a time open the database. A second tab says so, and waits its turn.

const LOCK = "tipan";

/** After a reload the old page lets go within moments, which is no reason to show the note. */
const NOTE_DELAY_MS = 700;

export function whenOnlyTab(): Promise<void> {
  const note = document.createElement("dialog");
  note.textContent = "Tipan is open in another tab. Close that one and it will carry on here.";
  note.style.cssText =
    "max-width:18em;padding:1.5em;border:0;border-radius:16px;font:18px system-ui";
  const timer = setTimeout(() => document.body.appendChild(note).showModal(), NOTE_DELAY_MS);
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      note.remove();
      resolve();
      return new Promise(() => {}); // Held until the tab closes.
    });
  });
}
