// Android says "denied" in two cases where it would still ask the user: for notifications before
// the first question, and once an "Only this time" has run out. So each run of the app may ask once.
import type { PermissionResponse } from "expo";

import type { Permission, PermissionState } from "@/types/device";

type Question = () => Promise<PermissionResponse>;

export function permissionFrom(check: Question, ask: Question): Permission {
  let asked = false;
  function stateOf({ granted, canAskAgain }: PermissionResponse): PermissionState {
    if (granted) return "granted";
    return canAskAgain && !asked ? "undecided" : "denied";
  }
  return {
    state: () => check().then(stateOf),
    async request() {
      const answer = await ask();
      asked = true;
      return stateOf(answer);
    },
  };
}
