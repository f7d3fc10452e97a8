// Tiles in scrolling columns, to hold and drag into order.
import { selectionAsync } from "expo-haptics";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { GUTTER } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Text } from "../Text";
import { PageTile, type Tile } from "./PageTile";

const GAP = 12;

/** A phone has two columns, and a tablet as many as fit at this width. */
const TILE_WIDTH = 190;

/** Longer than a slow tap, in milliseconds. */
const HOLD = 250;

interface Props {
  hint: string;
  tiles: Tile[];
  onOrder(ids: string[]): void;
}

export function SortableTiles({ hint, tiles, onOrder }: Props) {
  const { duration, reduceMotion } = useTheme();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [width, setWidth] = useState(0);
  const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
  // A pointer that lifts after a drag also taps the page under it.
  const dragging = useRef(false);

  return (
    <Animated.ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      contentContainerStyle={styles.content}
    >
      <Text size={13} soft centred>
        {hint}
      </Text>
      <Sortable.Grid
        data={tiles}
        keyExtractor={(tile) => tile.id}
        renderItem={({ item }) => (
          <PageTile {...item} onPress={() => dragging.current || item.onPress()} />
        )}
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
