// Shows a document to read, search, mark up and send on, or says why it cannot be opened.
import { Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import type { ScreenProps } from "@/types/routes";

import { ErrorCard } from "../components/ErrorCard";
import { OpenDocument } from "../components/OpenDocument";
import { useOpening } from "../hooks/useOpening";

export function ViewerScreen({ route: { params } }: ScreenProps<"Viewer">) {
  const opening = useOpening(params.documentId);
  return (
    <Screen>
      {opening.status === "loading" && <Spinner />}
      {opening.status === "failed" && (
        <ErrorCard documentId={params.documentId} reason={opening.reason} />
      )}
      {opening.status === "open" && (
        <OpenDocument
          key={opening.opened.document.filePath}
          opened={opening.opened}
          params={params}
        />
      )}
    </Screen>
  );
}
