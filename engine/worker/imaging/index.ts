import type { ImagingCalls } from "@/types/calls/imaging";

import type { Handlers } from "../task";

export const imagingHandlers = {} as Handlers<ImagingCalls>;
