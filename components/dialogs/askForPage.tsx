// Asks for a page by its number, with the first, the middle and the last one tap away.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { fold } from "@/core/text/fold";

import { Chip, ChipGroup } from "../Chip";
import { Dialog, present } from "../overlay";
import { TextField } from "../TextField";

interface Question {
  title: string;
  /** The label of the button that goes ahead. */
  action: string;
  total: number;
}

/** Pages count from 1 here, as the user counts them. */
function PageDialog({
  title,
  action,
  total,
  onClose,
}: Question & { onClose(page?: number): void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  // Folding turns Devanagari digits into Latin ones.
  const page = Number(fold(typed));
  const valid = Number.isInteger(page) && page >= 1 && page <= total;
  const range = t("pageNumber.range", { total });
  const shortcuts = [
    ["first", 1],
    ["middle", Math.ceil(total / 2)],
    ["last", total],
  ] as const;
  const go = () => valid && onClose(page);
  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={[
        { label: t("common.cancel"), onPress: onClose },
        { label: action, disabled: !valid, onPress: go },
      ]}
    >
      <TextField
        autoFocus
        label={t("pageNumber.field")}
        value={typed}
        hint={range}
        problem={typed === "" || valid ? null : range}
        inputMode="numeric"
        returnKeyType="go"
        onChangeText={setTyped}
        onSubmitEditing={go}
        style={styles.number}
      />
      <ChipGroup label={title}>
        {shortcuts.map(([name, to]) => (
          <Chip
            key={name}
            role="button"
            label={t(`pageNumber.${name}`)}
            onPress={() => onClose(to)}
            stretchy
          />
        ))}
      </ChipGroup>
    </Dialog>
  );
}

/** Gives the page's index, or undefined if the user backs out. */
export async function askForPage(question: Question): Promise<number | undefined> {
  const page = await present<number>((close) => <PageDialog {...question} onClose={close} />);
  return page && page - 1;
}

const styles = StyleSheet.create({
  number: { fontSize: 24, textAlign: "center" },
});
