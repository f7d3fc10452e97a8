// Asks for a page by its number, with the first, the middle and the last one tap away.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip, ChipGroup } from "@/components/Chip";
import { Dialog, present } from "@/components/overlay";
import { TextField } from "@/components/TextField";
import { fold } from "@/core/text/fold";

import { goTo, type Visit } from "../../store/visit";

/** Pages count from 1 here, as the user counts them. */
function GoToDialog({ total, onClose }: { total: number; onClose(page?: number): void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  // Folding turns Devanagari digits into Latin ones.
  const page = Number(fold(typed));
  const valid = Number.isInteger(page) && page >= 1 && page <= total;
  const range = t("viewer.goTo.range", { total });
  const shortcuts = [
    ["first", 1],
    ["middle", Math.ceil(total / 2)],
    ["last", total],
  ] as const;
  const go = () => valid && onClose(page);
  return (
    <Dialog
      title={t("viewer.goTo.title")}
      onClose={onClose}
      buttons={[
        { label: t("common.cancel"), onPress: onClose },
        { label: t("viewer.goTo.go"), disabled: !valid, onPress: go },
      ]}
    >
      <TextField
        autoFocus
        label={t("viewer.goTo.field")}
        value={typed}
        hint={range}
        problem={typed === "" || valid ? null : range}
        inputMode="numeric"
        returnKeyType="go"
        onChangeText={setTyped}
        onSubmitEditing={go}
        style={styles.number}
      />
      <ChipGroup label={t("viewer.goTo.title")}>
        {shortcuts.map(([name, to]) => (
          <Chip
            key={name}
            role="button"
            label={t(`viewer.goTo.${name}`)}
            onPress={() => onClose(to)}
            style={styles.shortcut}
          />
        ))}
      </ChipGroup>
    </Dialog>
  );
}

export async function askForPage(visit: Visit): Promise<void> {
  const page = await present<number>((close) => (
    <GoToDialog total={visit.pages.length} onClose={close} />
  ));
  if (page !== undefined) goTo(visit, { page: page - 1 });
}

const styles = StyleSheet.create({
  number: { fontSize: 24, textAlign: "center" },
  shortcut: { flexGrow: 1 },
});
