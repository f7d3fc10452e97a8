// Picks a document's date on a calendar, and its time on two sliders.
import "dayjs/locale/mr";

import { set } from "date-fns/set";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Calendar from "react-native-ui-datepicker";

import { typeFor } from "@/components/fonts";
import { Icon } from "@/components/Icon";
import { Sheet } from "@/components/overlay";
import { Range } from "@/components/Range";
import { SPACE, TARGET } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

const WEEKDAYS_HEIGHT = 28;
const WEEKS = 6;

export function DateSheet({ initial, onClose }: { initial: Date; onClose(date?: Date): void }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const [day, setDay] = useState(initial);
  const [hours, setHours] = useState(initial.getHours());
  const [minutes, setMinutes] = useState(initial.getMinutes());
  const date = set(day, { hours, minutes, seconds: 0, milliseconds: 0 });

  const label = { ...typeFor(t("scan.when"), 15, "regular"), color: colors.text };
  const title = { ...typeFor(t("scan.when"), 16, "semibold"), color: colors.primary };
  const chosen = { backgroundColor: colors.primary, borderRadius: 12 };
  const onChosen = { color: colors.onPrimary };

  return (
    <Sheet
      title={`${format.date(date)}, ${format.time(date)}`}
      onClose={onClose}
      buttons={[{ label: t("common.done"), onPress: () => onClose(date) }]}
    >
      <Calendar
        mode="single"
        date={day}
        onChange={(picked) => setDay(new Date(Number(picked.date)))}
        locale={i18n.language}
        weekdaysHeight={WEEKDAYS_HEIGHT}
        containerHeight={WEEKDAYS_HEIGHT + WEEKS * TARGET}
        components={{
          IconPrev: <Icon name="chevron-left" />,
          IconNext: <Icon name="chevron-right" />,
        }}
        style={styles.calendar}
        styles={{
          button_prev: styles.target,
          button_next: styles.target,
          month_selector: styles.target,
          year_selector: styles.target,
          month_selector_label: title,
          year_selector_label: title,
          weekday_label: { ...label, fontSize: 13, color: colors.softText },
          day_label: label,
          month_label: label,
          year_label: label,
          selected: chosen,
          selected_month: chosen,
          selected_year: chosen,
          selected_label: onChosen,
          selected_month_label: onChosen,
          selected_year_label: onChosen,
        }}
      />
      <Range label={t("scan.hour")} min={0} max={23} value={hours} onChange={setHours} />
      <Range label={t("scan.minute")} min={0} max={59} value={minutes} onChange={setMinutes} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven days of a thumb's width need nearly all of a 320 dp screen.
  calendar: { marginHorizontal: -14 },
  target: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
  },
});
