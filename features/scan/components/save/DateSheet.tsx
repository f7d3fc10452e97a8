// Picks a document's date on a calendar, and its time on two sliders.
import { set } from "date-fns/set";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/overlay";
import { Range } from "@/components/Range";
import { useFormat } from "@/hooks/useFormat";

import { Calendar } from "./Calendar";

export function DateSheet({ initial, onClose }: { initial: Date; onClose(date?: Date): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [day, setDay] = useState(initial);
  const [hours, setHours] = useState(initial.getHours());
  const [minutes, setMinutes] = useState(initial.getMinutes());
  const date = set(day, { hours, minutes, seconds: 0, milliseconds: 0 });

  return (
    <Sheet
      title={`${format.date(date)}, ${format.time(date)}`}
      onClose={onClose}
      buttons={[{ label: t("common.done"), onPress: () => onClose(date) }]}
    >
      <Calendar day={day} onChange={setDay} />
      <Range label={t("scan.hour")} min={0} max={23} value={hours} onChange={setHours} />
      <Range label={t("scan.minute")} min={0} max={59} value={minutes} onChange={setMinutes} />
    </Sheet>
  );
}
