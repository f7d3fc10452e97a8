// Every match with the words around it. The list follows the current one.
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Excerpt } from "@/components/Excerpt";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Hit } from "@/types/text";

interface Props {
  hits: Hit[];
  current: number;
  onChoose(index: number): void;
}

/** Of the window's height, so that some of the page still shows above the keyboard. */
const MOST = 0.18;

export function HitList({ hits, current, onChoose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const list = useRef<FlashListRef<Hit>>(null);
  const row = { minHeight: TARGET, borderColor: colors.border };

  useEffect(() => {
    void list.current?.scrollToIndex({ index: current, viewPosition: 0.5 });
  }, [current]);

  return (
    <View style={{ height: Math.min(hits.length * row.minHeight, height * MOST) }}>
      <FlashList
        ref={list}
        data={hits}
        extraData={current}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <Touchable
            onPress={() => onChoose(index)}
            style={[styles.hit, row, index === current && { backgroundColor: colors.primaryTint }]}
          >
            <Text size={12} weight="semibold" color={colors.onPrimaryTint}>
              {t("common.page", { page: item.page + 1 })}
            </Text>
            <View style={styles.excerpt}>
              <Excerpt excerpt={item.excerpt} />
            </View>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hit: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    borderTopWidth: 1,
  },
  excerpt: { flex: 1 },
});
