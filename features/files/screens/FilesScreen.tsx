// The home screen: the library, its search, and the way in for PDFs.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { COLUMN } from "@/constants/theme";
import { sayError } from "@/services/language";

import { DocumentList } from "../components/DocumentList";
import { DraftCard } from "../components/DraftCard";
import { FilesHeader } from "../components/FilesHeader";
import { NothingListed } from "../components/NothingListed";
import { SelectionBar } from "../components/SelectionBar";
import { ShelfChips } from "../components/ShelfChips";
import { Skeleton } from "../components/Skeleton";
import { useImport } from "../hooks/useImport";
import { type LibraryView, useLibraryView } from "../hooks/useLibraryView";
import { useWayBack } from "../hooks/useWayBack";

function Library({ view, width }: { view: LibraryView; width: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const importPdfs = useImport();
  const scan = () => navigation.navigate("Tabs", { screen: "Scan" });
  switch (view.phase) {
    case "loading":
      return <Skeleton />;
    case "failed":
      return (
        <Notice
          failed
          icon="alert-circle-outline"
          title={t("errors.title")}
          text={sayError(view.error)}
          buttons={[{ label: t("common.retry"), onPress: view.retry }]}
        />
      );
    case "empty":
      return (
        <Notice
          icon="file-document-multiple-outline"
          title={t("files.nothing.yet.title")}
          text={t("files.nothing.yet.text")}
          buttons={[
            { label: t("files.scan"), icon: "line-scan", onPress: scan },
            { label: t("import.action"), icon: "plus", onPress: importPdfs },
          ]}
        />
      );
    default:
      return (
        <>
          {view.phase === "shelf" && <ShelfChips />}
          {view.total > 0 ? (
            <DocumentList view={view} width={width} />
          ) : (
            <NothingListed view={view} />
          )}
          <SelectionBar view={view} />
        </>
      );
  }
}

export function FilesScreen() {
  const view = useLibraryView();
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, COLUMN));
  useWayBack(view.phase === "empty");
  return (
    <Screen>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        style={styles.column}
      >
        <FilesHeader bare={view.phase === "empty"} />
        {view.phase !== "found" && <DraftCard />}
        <Library view={view} width={width} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: COLUMN, alignSelf: "center" },
});
