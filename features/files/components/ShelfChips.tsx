// The parts of the library: everything, the favourites, and each folder.
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/Chip";
import { useApp } from "@/hooks/useApp";

import { nameFolder } from "../actions/folders";
import { idOf, useShelves } from "../hooks/useShelves";
import { browse } from "../store/browsing";

export function ShelfChips() {
  const { t } = useTranslation();
  const ctx = useApp();
  const { folders, shelf } = useShelves();
  const leadingTo = (shelfId: string) => ({
    chosen: shelfId === idOf(shelf),
    onPress: () => browse(ctx, { shelfId }),
  });
  return (
    <ChipRow>
      <Chip label={t("files.all")} {...leadingTo("all")} />
      <Chip label={t("files.favourites")} icon="star-outline" {...leadingTo("favourites")} />
      {folders.map(({ id, name }) => (
        <Chip key={id} label={name} icon="folder-outline" {...leadingTo(id)} />
      ))}
      <Chip
        role="button"
        label={t("files.folder.new")}
        icon="plus"
        onPress={() => nameFolder(ctx)}
      />
    </ChipRow>
  );
}
