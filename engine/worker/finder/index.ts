import type { FinderCalls } from "@/types/calls/finder";

import type { Handlers } from "../task";

export const finderHandlers = {} as Handlers<FinderCalls>;
