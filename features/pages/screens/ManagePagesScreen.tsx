// Loads a saved document for its pages to be rearranged.
import { useTranslation } from "react-i18next";

import { FlatHeader } from "@/components/FlatHeader";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { useStored } from "@/hooks/useStored";
import { sayError } from "@/services/language";
import { getDocument, getPages } from "@/services/library";
import type { ScreenProps } from "@/types/routes";

import { Arranger } from "../components/Arranger";

export function ManagePagesScreen({ route, navigation }: ScreenProps<"ManagePages">) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const { data, error } = useStored({
    key: ["managePages", documentId, route.key],
    // Only this screen changes a document's pages, and it closes once it has.
    tables: [],
    read: async ({ db }) => ({
      document: await getDocument(db, documentId),
      pages: await getPages(db, documentId),
    }),
  });

  return (
    <Screen>
      {data ? (
        <Arranger {...data} />
      ) : (
        <>
          <FlatHeader title={t("pages.title")} onBack={navigation.goBack} />
          {error ? (
            <Notice
              failed
              icon="file-alert-outline"
              title={t("errors.title")}
              text={sayError(error)}
            />
          ) : (
            <Spinner />
          )}
        </>
      )}
    </Screen>
  );
}
