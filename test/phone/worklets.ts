// Jest and browsers run worklets as plain functions. A phone runs them on another thread, where a
// call to anything but a worklet throws, and an instance of a class cannot be copied.
const made = new Set();

// Babel's plugin gives each worklet what it captures under this name.
// eslint-disable-next-line no-extend-native
Object.defineProperty(Function.prototype, "__closure", {
  set(value) {
    Object.defineProperty(this, "__closure", { value, writable: true, enumerable: true });
    made.add(this);
  },
});

const isShared = (value) => value._isReanimatedSharedValue || value.__typename__;

function canCross(value, seen = new Set()) {
  if (typeof value !== "object" || !value || isShared(value) || seen.has(value)) return true;
  seen.add(value);
  const plain = /^(Object|Map|Set|RegExp|\w*Array)$/.test(value.constructor?.name ?? "Object");
  return plain && Object.values(value).every((inner) => canCross(inner, seen));
}

function faultsOf({ __closure: captured, __initData: { code, location } }) {
  const called = [...code.matchAll(/(?<![\w$.])([\w$]+)((?:\??\.[\w$]+)*)(?:\?\.)?\(/g)];
  const strangers = called.filter(([, name, members]) => {
    // On a phone Skia is a host object, which any thread may call.
    if (name === "Skia" || !Object.hasOwn(captured, name)) return false;
    let value = captured[name];
    for (const member of members.match(/[\w$]+/g) ?? []) {
      if (!value || isShared(value) || !Object.hasOwn(value, member)) return false;
      value = value[member];
    }
    if (value?.__workletHash || /["']worklet["']/.test(value)) return false;
    // Under Jest, the libraries hand out their browser versions of these.
    return !/^(scheduleOnRN|cancelAnimation)$/.test(name);
  });
  const heavy = Object.keys(captured).filter(
    (name) => name !== "Skia" && !canCross(captured[name]),
  );
  return [
    ...strangers.map(([call]) => `${location} calls ${call})`),
    ...heavy.map((name) => `${location} captures ${name}`),
  ];
}

/** Judges the app's own worklets, of those made since this file was loaded. */
export function checkWorklets() {
  const ours = [...made].filter(({ __initData }) =>
    /^(?!.*node_modules)./.test(__initData?.location ?? ""),
  );
  return { count: ours.length, faults: [...new Set(ours.flatMap(faultsOf))] };
}
