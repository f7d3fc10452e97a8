// fast-check with a fixed seed, so that a run can be repeated.
import fc from "fast-check";

fc.configureGlobal({ seed: 20270107 });

export { fc };
