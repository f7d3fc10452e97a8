// A month of days. The header is ours, since the library's names its arrows only in English.
import "dayjs/locale/mr";
import "./localZone";

import { addMonths } from "date-fns/addMonths";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Days from "react-native-ui-datepicker";

import { Bar } from "@/components/Bar";
import { typeFor } from "@/components/fonts";
import { IconButton } from "@/components/IconButton";
import { LiveText } from "@/components/LiveText";
import { TARGET } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

const WEEKDAYS_HEIGHT = 28;
const WEEKS = 6;

const STEPS = [
  { name: "previousYear", icon: "chevron-double-left", months: -12 },
  { name: "previousMonth", icon: "chevron-left", months: -1 },
  { name: "nextMonth", icon: "chevron-right", months: 1 },
  { name: "nextYear", icon: "chevron-double-right", months: 12 },
] as const;

export function Calendar({ day, onChange }: { day: Date; onChange(day: Date): void }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const month = useFormat().month(day);
  const arrows = STEPS.map(({ name, icon, months }) => (
    <IconButton
      key={name}
      icon={icon}
      label={t(`scan.calendar.${name}`)}
      color={colors.primary}
      onPress={() => onChange(addMonths(day, months))}
    />
  ));

  return (
    <View style={styles.calendar}>
      <Bar style={styles.header}>
        {arrows.slice(0, 2)}
        <LiveText size={16} weight="semibold" centred style={styles.month}>
          {month}
        </LiveText>
        {arrows.slice(2)}
      </Bar>
      <Days
        key={month}
        hideHeader
        mode="single"
        date={day}
        onChange={(picked) => onChange(new Date(Number(picked.date)))}
        locale={i18n.language}
        weekdaysHeight={WEEKDAYS_HEIGHT}
        containerHeight={WEEKDAYS_HEIGHT + WEEKS * TARGET}
        styles={{
          weekday_label: { ...typeFor(month, 13, "regular"), color: colors.softText },
          day_label: { ...typeFor(month, 15, "regular"), color: colors.text },
          selected: { backgroundColor: colors.primary, borderRadius: 12 },
          selected_label: { color: colors.onPrimary },
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven days of a thumb's width need nearly all of a 320 dp screen.
  calendar: { marginHorizontal: -14 },
  header: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
});
