// A row of equal tiles, each an icon over its label.
import { useContext } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TypeLimit } from "@/components/Bar";
import { Icon } from "@/components/Icon";
import type { MenuItem } from "@/components/overlay";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  actions: (MenuItem & { disabled?: boolean })[];
  onChoose(action: MenuItem): void;
}

/** Past this, four labels no longer fit side by side on a small phone. */
const LARGE_TYPE = 1.3;

export function ActionTiles({ actions, onChoose }: Props) {
  const { colors } = useTheme();
  const growth = Math.min(useWindowDimensions().fontScale, useContext(TypeLimit));
  const flexBasis = growth > LARGE_TYPE ? "40%" : "20%";
  return (
    <View style={styles.row}>
      {actions.map((action) => {
        const color = action.danger ? colors.danger : colors.onPrimaryTint;
        const backgroundColor = action.danger ? colors.dangerTint : colors.primaryTint;
        return (
          <Touchable
            key={action.label}
            disabled={action.disabled}
            onPress={() => onChoose(action)}
            style={[styles.tile, { flexBasis, backgroundColor }]}
          >
            <Icon name={action.icon} color={color} />
            <Text size={12} weight="semibold" color={color} centred>
              {action.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  tile: { flexGrow: 1, alignItems: "center", gap: 2, paddingVertical: 10, borderRadius: 12 },
});
