import type { ShapingCalls } from "@/types/calls/shaping";

import type { Handlers } from "../task";

export const shapingHandlers = {} as Handlers<ShapingCalls>;
