// Pages in columns, to put in order by dragging or from each one's menu.
import { selectionAsync } from "expo-haptics";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type NativeScrollEvent, StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { GUTTER } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import type { MenuItem } from "../overlay";
import { Text } from "../Text";
import { BlankTile, PageTile, type Tile } from "./PageTile";

const GAP = 12;

/** A phone has two columns, and a tablet as many as fit at this width. */
const TILE_WIDTH = 190;

/** Only rows this near the middle of the screen are drawn, as a document may have 500 pages. */
const NEAR_ROWS = 8;

/** Longer than a slow tap, in milliseconds. */
const HOLD = 250;

interface Props {
  hint: string;
  tiles: Tile[];
  onOrder(ids: string[]): void;
}

export function PageGrid({ hint, tiles, onOrder }: Props) {
  const { t } = useTranslation();
  const { duration, reduceMotion } = useTheme();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [width, setWidth] = useState(0);
  const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
  const rows = Math.ceil(tiles.length / columns);
  const [middleRow, setMiddleRow] = useState(0);
  const isNear = (at: number) => Math.abs(at / columns - Math.min(middleRow, rows)) < NEAR_ROWS;
  // A pointer that lifts after a drag also taps the page under it.
  const dragging = useRef(false);

  function movesOf(id: string): MenuItem[] {
    const at = tiles.findIndex((tile) => tile.id === id);
    const others = tiles.map((tile) => tile.id).filter((other) => other !== id);
    const moves = [
      { to: at - 1, label: t("pages.earlier"), icon: "arrow-left" },
      { to: at + 1, label: t("pages.later"), icon: "arrow-right" },
    ] as const;
    return moves
      .filter(({ to }) => tiles[to])
      .map(({ to, ...item }) => ({
        ...item,
        onPress: () => onOrder([...others.slice(0, to), id, ...others.slice(to)]),
      }));
  }

  function follow({ contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent) {
    const row = (rows * (contentOffset.y + layoutMeasurement.height / 2)) / contentSize.height;
    const stride = NEAR_ROWS / 2;
    setMiddleRow(stride * Math.round(row / stride));
  }

  return (
    <Animated.ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => follow(nativeEvent)}
      contentContainerStyle={styles.content}
    >
      <Text size={13} soft centred>
        {hint}
      </Text>
      <Sortable.Grid
        data={tiles}
        keyExtractor={(tile) => tile.id}
        renderItem={({ item, index }) =>
          isNear(index) ? (
            <PageTile
              {...item}
              menu={[...item.menu, ...movesOf(item.id)]}
              onPress={() => dragging.current || item.onPress()}
            />
          ) : (
            <BlankTile />
          )
        }
        columns={columns}
        columnGap={GAP}
        rowGap={GAP}
        scrollableRef={scroller}
        dragActivationDelay={HOLD}
        activeItemScale={1.04}
        inactiveItemOpacity={1}
        activationAnimationDuration={duration}
        dropAnimationDuration={duration}
        {...(reduceMotion && { itemEntering: null, itemExiting: null })}
        onDragStart={() => {
          dragging.current = true;
          void selectionAsync();
        }}
        onDragEnd={({ data }) => onOrder(data.map((tile) => tile.id))}
        onActiveItemDropped={() => (dragging.current = false)}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: GAP, padding: GUTTER } });
