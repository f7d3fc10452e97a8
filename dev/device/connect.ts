// Reaches one of dev/workers/.
import { wrap } from "comlink";

type Method = (...values: unknown[]) => unknown;

/** Gives plain functions, since React inspects what it is handed and a proxy answers anything. */
export function connect<Api>(name: string, methods: (keyof Api & string)[]): Api {
  const script = `/vendor/${name}.js`;
  const remote = wrap<Record<string, Method>>(new Worker(script, { type: "module" }));
  const calls = methods.map((method): [string, Method] => [
    method,
    (...values) => remote[method](...values),
  ]);
  return Object.fromEntries(calls) as Api;
}
