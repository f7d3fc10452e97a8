import type { PdfCalls } from "@/types/calls/pdf";

import type { Handlers } from "../task";

export const pdfHandlers = {} as Handlers<PdfCalls>;
