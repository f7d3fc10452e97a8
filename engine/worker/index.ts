// The engine's entry: all that is too heavy for a phone's JS thread.
import { archiveHandlers } from "./archive";
import { finderHandlers } from "./finder";
import { imagingHandlers } from "./imaging";
import { pdfHandlers } from "./pdf";
import { serve } from "./serve";
import { shapingHandlers } from "./shaping";

serve({
  ...pdfHandlers,
  ...finderHandlers,
  ...imagingHandlers,
  ...shapingHandlers,
  ...archiveHandlers,
});
