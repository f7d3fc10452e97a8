// One page's text, where it came from, and what can be done with it.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { SPACE, TARGET } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useStored } from "@/hooks/useStored";
import { useTheme } from "@/hooks/useTheme";
import { sayError } from "@/services/language";
import { plainPage, TEXT_TABLES } from "@/services/text";
import type { Document, Page } from "@/types/library";

import { offerToReadPage } from "./ReadDialog";
import { copyText } from "./takeText";
import { editPageText } from "./TextEditor";

export function PageCard({ document, page }: { document: Document; page: Page }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ctx = useApp();
  const { data, error, isPending } = useStored({
    key: ["plainPage", page.id],
    tables: TEXT_TABLES,
    read: ({ db }) => plainPage(db, page.id),
  });
  const number = { page: page.index + 1 };
  const absence = error ? sayError(error) : t(data ? "text.noText" : "text.unread", number);

  return (
    <Card>
      <View style={[styles.head, { borderColor: colors.border }]}>
        <View style={styles.titles}>
          <Text role="heading" weight="semibold">
            {t("common.page", number)}
          </Text>
          {data && (
            <Text size={12} soft>
              {t(`text.source.${data.source}`)}
            </Text>
          )}
        </View>
        {data && (
          <>
            <IconButton
              icon="refresh"
              color={colors.primary}
              label={t("text.readPageAgain", number)}
              onPress={() =>
                void offerToReadPage(ctx, document, page, data.source === "correction")
              }
            />
            <IconButton
              icon="pencil-outline"
              color={colors.primary}
              label={t("text.editPage", number)}
              onPress={() => void editPageText(page, data.text)}
            />
            <IconButton
              icon="content-copy"
              color={colors.primary}
              label={t("text.copyPage", number)}
              disabled={data.text === ""}
              onPress={() => void copyText(data.text)}
            />
          </>
        )}
      </View>
      {isPending ? (
        <View style={styles.loading}>
          <Spinner small />
        </View>
      ) : (
        <Text selectable={Boolean(data?.text)} soft={!data?.text} style={styles.text}>
          {data?.text || absence}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: TARGET + 12,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, paddingVertical: SPACE.sm },
  // Near a page's usual height, so that the list loads few cards at once.
  loading: { height: 320 },
  text: { padding: SPACE.md },
});
