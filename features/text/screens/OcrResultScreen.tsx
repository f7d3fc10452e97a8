// A document's text, page by page: to read, correct, copy and export.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Footer } from "@/components/Footer";
import { HeaderCard } from "@/components/HeaderCard";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { ReadingBar } from "@/components/ReadingBar";
import { Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { useApp } from "@/hooks/useApp";
import { sayError } from "@/services/language";
import type { ScreenProps } from "@/types/routes";

import { PageTexts } from "../components/PageTexts";
import { offerToReadAll } from "../components/ReadDialog";
import { copyDocument, exportDocumentText } from "../components/takeText";
import { useDocumentText } from "../hooks/useDocumentText";

export function OcrResultScreen({ route, navigation }: ScreenProps<"OcrResult">) {
  const { t } = useTranslation();
  const ctx = useApp();
  const text = useDocumentText(route.params.documentId);
  const ready = text.state === "ready";
  const someRead = ready && text.unread < text.pages.length;

  return (
    <Screen>
      <HeaderCard
        title={t("text.title")}
        subtitle={ready ? text.document.name : undefined}
        onBack={navigation.goBack}
        actions={
          someRead && (
            <IconButton
              glass
              icon="translate"
              label={t("text.runAgain")}
              onPress={() => void offerToReadAll(ctx, text.document)}
            />
          )
        }
      />
      {text.state === "loading" && <Spinner />}
      {text.state === "failed" && (
        <Notice
          failed
          icon="file-alert-outline"
          title={t("text.cannotLoad")}
          text={sayError(text.error)}
          buttons={[{ label: t("common.retry"), onPress: text.retry }]}
        />
      )}
      {ready && (
        <>
          <View style={styles.body}>
            <PageTexts {...text} />
            <ReadingBar documentId={text.document.id} />
          </View>
          <Footer
            buttons={[
              {
                label: t("text.export"),
                disabled: !someRead,
                onPress: () => void exportDocumentText(ctx, text),
              },
              {
                label: t("text.copyAll"),
                disabled: !someRead,
                onPress: () => void copyDocument(ctx, text),
              },
            ]}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
