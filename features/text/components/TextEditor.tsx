// Corrects one page's text. It takes all the room above the keyboard, and loses nothing unasked.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ButtonRow } from "@/components/ButtonRow";
import { askToDiscard } from "@/components/dialogs";
import { Input } from "@/components/Input";
import { LiveText } from "@/components/LiveText";
import { attempt, present } from "@/components/overlay";
import { Scrim } from "@/components/overlay/Scrim";
import { Text } from "@/components/Text";
import { COLUMN, SPACE } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useTheme } from "@/hooks/useTheme";
import { say } from "@/services/language";
import { correctionProblem, correctPage } from "@/services/text";
import type { Page } from "@/types/library";

function TextEditor({ page, saved, onClose }: { page: Page; saved: string; onClose(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ctx = useApp();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  const [typed, setTyped] = useState(saved);
  const problem = correctionProblem(typed);
  const number = { page: page.index + 1 };

  async function leave() {
    if (typed === saved || (await askToDiscard(t("text.discardText")))) onClose();
  }

  async function save() {
    if (typed !== saved) await correctPage(ctx, page.id, typed);
    onClose();
  }

  return (
    <Scrim
      firm
      label={t("text.editPage", number)}
      onClose={leave}
      place={styles.place}
      panel={[styles.panel, { paddingBottom }]}
    >
      <Text role="heading" size={20} weight="bold">
        {t("text.editPage", number)}
      </Text>
      <Input
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        textAlignVertical="top"
        label={t("text.pageText", number)}
        value={typed}
        onChangeText={setTyped}
        style={[styles.input, { borderColor: problem ? colors.danger : colors.primary }]}
      />
      <LiveText size={13} color={problem ? colors.danger : colors.softText}>
        {problem ? say(problem) : t("text.editHint")}
      </LiveText>
      <ButtonRow
        buttons={[
          { label: t("common.cancel"), onPress: leave },
          {
            label: t("common.save"),
            disabled: problem !== null,
            onPress: () => void attempt(save),
          },
        ]}
      />
    </Scrim>
  );
}

export function editPageText(page: Page, saved: string): Promise<void> {
  return present((close) => <TextEditor page={page} saved={saved} onClose={close} />);
}

const styles = StyleSheet.create({
  place: { alignItems: "center" },
  panel: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN,
    gap: 10,
    padding: 20,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  input: { flex: 1, padding: 12, paddingTop: 12, borderWidth: 2, borderRadius: 12 },
});
