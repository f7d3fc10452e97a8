// Searches the open document: the field, the count, next and previous, and the list of excerpts.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Bar } from "@/components/Bar";
import { IconButton } from "@/components/IconButton";
import { LiveText } from "@/components/LiveText";
import { SearchField } from "@/components/SearchField";
import { GUTTER, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { HitList } from "./HitList";
import { useSearch } from "../../hooks/useSearch";
import { useVisit, useVisitState } from "../../hooks/useVisit";
import { setMode, showHit } from "../../store/visit";

export function SearchStrip({ firstQuery = "" }: { firstQuery?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const visit = useVisit();
  const [query, setQuery] = useState(firstQuery);
  // Someone who came for one hit wants the page, not the keyboard or the list.
  const [listing, setListing] = useState(firstQuery === "");
  const remark = useSearch(query);
  const hits = useVisitState("hits");
  const hit = useVisitState("hit");
  const at = hit ? hits.indexOf(hit) : -1;
  const count = hit && t("viewer.search.count", { at: at + 1, total: hits.length });

  function show(index: number) {
    Keyboard.dismiss();
    showHit(visit, hits[(index + hits.length) % hits.length]);
  }

  return (
    <Bar style={[styles.strip, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <View style={styles.row}>
        <SearchField
          label={t("viewer.search.field")}
          value={query}
          autoFocus={firstQuery === ""}
          onChangeText={setQuery}
          style={[styles.field, { backgroundColor: colors.page, borderColor: colors.border }]}
        />
        <IconButton
          icon="close"
          label={t("viewer.search.close")}
          onPress={() => setMode(visit, null)}
        />
      </View>
      <View style={styles.row}>
        <View accessible style={styles.status}>
          {count && (
            <LiveText role="alert" size={14} weight="semibold">
              {count}
            </LiveText>
          )}
          {remark && (
            <LiveText size={13} soft>
              {t(remark.key, remark.values)}
            </LiveText>
          )}
        </View>
        <IconButton
          icon="format-list-text"
          label={t("viewer.search.list")}
          aria-expanded={listing}
          color={listing ? colors.primary : undefined}
          disabled={!hit}
          onPress={() => setListing(!listing)}
        />
        <IconButton
          icon="chevron-up"
          label={t("viewer.search.previous")}
          disabled={!hit}
          onPress={() => show(at - 1)}
        />
        <IconButton
          icon="chevron-down"
          label={t("viewer.search.next")}
          disabled={!hit}
          onPress={() => show(at + 1)}
        />
      </View>
      {listing && hit && <HitList hits={hits} current={at} onChoose={show} />}
    </Bar>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: 6, borderBottomWidth: 1 },
  row: { flexDirection: "row", alignItems: "center", paddingLeft: GUTTER, paddingRight: 6 },
  field: { flex: 1, borderWidth: 1 },
  status: { flex: 1, paddingLeft: SPACE.xs },
});
