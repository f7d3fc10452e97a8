// A document in Files. A tap opens it, or ticks it during a selection; a long press opens its menu.
import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { PlaceExcerpt } from "@/components/Excerpt";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACE, TARGET } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

import { RowFace, TileFace } from "./faces";
import { Tick } from "./marks";
import { showDocumentMenu } from "../actions/menu";
import { useBadge } from "../hooks/useBadge";
import type { Item } from "../hooks/useLibraryView";
import { useReach } from "../hooks/useReach";
import { toggleSelected, useBrowsing } from "../store/browsing";

export function DocumentCard({ document, place, tiled }: Item & { tiled: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reach = useReach();
  const badge = useBadge(document);
  const { id, name, docDate, pageCount, favourite } = document;
  const selecting = useBrowsing(({ selected }) => selected.length > 0);
  const tick = useBrowsing(({ selected }) => selected.indexOf(id) + 1);
  const facts = [useFormat().date(docDate), t("common.pages", { count: pageCount })];
  const Face = tiled ? TileFace : RowFace;

  const toggle = () => toggleSelected(reach.ctx, id);
  const showMenu = () => void showDocumentMenu(reach, document);
  function open() {
    Keyboard.dismiss();
    reach.navigation.navigate("Viewer", { documentId: id, page: place?.page, query: place?.query });
  }
  function hold() {
    void selectionAsync();
    showMenu();
  }

  // A search hit goes unlabelled, so that its excerpt is read out with the rest.
  const spoken = [name, ...facts, badge?.label, favourite && t("files.starred")].filter(Boolean);
  const ticked = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  return (
    <Card style={[styles.card, tick > 0 ? ticked : { borderColor: colors.card }]}>
      <Touchable
        role={selecting ? "checkbox" : "link"}
        aria-checked={selecting ? tick > 0 : undefined}
        aria-label={place ? undefined : spoken.join(", ")}
        onPress={selecting ? toggle : open}
        onLongPress={selecting ? toggle : hold}
        style={styles.body}
      >
        <Face document={document} facts={facts} badge={badge} />
        {place && (
          <View style={[styles.excerpt, { backgroundColor: colors.page }]}>
            <Text size={11} weight="semibold" color={colors.primary}>
              {t("common.page", { page: place.page + 1 })}
            </Text>
            <PlaceExcerpt place={place} lines={2} />
          </View>
        )}
      </Touchable>
      <View
        style={[
          styles.corner,
          tiled ? styles.tileCorner : styles.rowCorner,
          selecting && styles.inert,
        ]}
      >
        {selecting ? (
          <Tick place={tick} />
        ) : (
          <IconButton
            icon="dots-vertical"
            label={t("files.menuOf", { name })}
            color={colors.softText}
            onPress={showMenu}
            style={tiled && styles.tileDots}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: SPACE.xs, borderWidth: 2 },
  body: { flexGrow: 1 },
  excerpt: { margin: SPACE.sm, marginTop: 0, padding: SPACE.sm, borderRadius: 8 },
  corner: { position: "absolute", right: 0, alignItems: "center", justifyContent: "center" },
  rowCorner: { top: 14, width: TARGET, height: TARGET },
  tileCorner: { bottom: 0, minWidth: 28, minHeight: 28 },
  tileDots: { alignItems: "flex-end", justifyContent: "flex-end", paddingBottom: SPACE.xs },
  inert: { pointerEvents: "none" },
});
