// Equal buttons side by side, the main one last. They stack when large type leaves no room.
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, type ButtonProps } from "./Button";

export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {buttons.map((button, at) => (
        <Button
          key={at}
          kind={at === buttons.length - 1 ? "primary" : "outline"}
          {...button}
          style={{ flexGrow: 1, flexBasis: 104 * fontScale }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", flexWrap: "wrap", gap: 12 } });
