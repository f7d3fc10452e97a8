// Offers OCR for the pages that have not had it, with the choice of languages.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { LanguageChips } from "@/components/LanguageChips";
import { attempt } from "@/components/overlay";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { continueReading, languagesOf } from "@/services/ocr";
import type { Document } from "@/types/library";

export function RunCard({ document, unread }: { document: Document; unread: number }) {
  const { t } = useTranslation();
  const ctx = useApp();
  const [languages, setLanguages] = useState(languagesOf(ctx, document));
  return (
    <Card style={styles.card}>
      <Text role="heading" size={16} weight="semibold">
        {t("text.unreadCount", { count: unread })}
      </Text>
      <Text size={14} soft>
        {t("text.runHint")}
      </Text>
      <LanguageChips label={t("text.languages")} chosen={languages} onChange={setLanguages} />
      <Button
        icon="text-recognition"
        label={t("text.run")}
        onPress={() => void attempt(() => continueReading(ctx, document.id, languages))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, padding: SPACE.md } });
