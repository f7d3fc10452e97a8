// Our own pickers, share sheet and prompts send the app to the background, which is not leaving it.
import type { Device, Permission } from "@/types/device";

export function watchErrands(device: Device): { device: Device; onErrand(): boolean } {
  let open = 0;

  function errand<Values extends unknown[], Result>(run: (...values: Values) => Promise<Result>) {
    return (...values: Values) => {
      open++;
      return run(...values).finally(() => open--);
    };
  }

  const asking = ({ state, request }: Permission) => ({ state, request: errand(request) });
  const { pickers, sharing, camera, notifications, lock } = device;
  return {
    onErrand: () => open > 0,
    device: {
      ...device,
      pickers: {
        photos: errand(pickers.photos),
        pdfs: errand(pickers.pdfs),
        archive: errand(pickers.archive),
        folder: errand(pickers.folder),
      },
      sharing: { ...sharing, send: errand(sharing.send) },
      camera: { ...camera, permission: asking(camera.permission) },
      notifications: { ...notifications, permission: asking(notifications.permission) },
      lock: { ...lock, unlock: errand(lock.unlock) },
    },
  };
}
