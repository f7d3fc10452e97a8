// Says why a shelf or a search shows no document, and what would change that.
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { useApp } from "@/hooks/useApp";

import { showFolderMenu } from "../actions/folders";
import type { Listed } from "../hooks/useLibraryView";
import { useShelves } from "../hooks/useShelves";

const ICONS = {
  found: "text-search",
  unread: "progress-clock",
  favourites: "star-outline",
  folder: "folder-open-outline",
} as const;

function causeOf(view: Listed): keyof typeof ICONS {
  if (view.phase === "found") return view.unread ? "unread" : "found";
  return view.shelf === "favourites" ? "favourites" : "folder";
}

export function NothingListed({ view }: { view: Listed }) {
  const { t } = useTranslation();
  const ctx = useApp();
  const { folder } = useShelves();
  const cause = causeOf(view);
  return (
    <Notice
      icon={ICONS[cause]}
      title={t(`files.nothing.${cause}.title`)}
      text={t(`files.nothing.${cause}.text`)}
      buttons={
        cause === "folder" && folder
          ? [
              {
                label: t("files.folder.edit"),
                kind: "outline",
                onPress: () => showFolderMenu(ctx, folder),
              },
            ]
          : []
      }
    />
  );
}
