// The calendar passes each date through dayjs's time zones, which write it as text and read it
// back. Hermes on Android writes midnight as 24:00, so a tap on one day would pick the next.
import "react-native-ui-datepicker";

import dayjs from "dayjs";

dayjs.extend((_, Dayjs) => {
  Object.assign(Dayjs.prototype, { tz: Dayjs.prototype.clone });
});
