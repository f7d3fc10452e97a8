// Buttons side by side, the main one last. They stack rather than break their labels.
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "./Button";

export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <View style={styles.row}>
      {buttons.map((button, at) => (
        <View key={at} style={styles.place}>
          <Button
            kind={at === buttons.length - 1 ? "primary" : "outline"}
            {...button}
            style={styles.button}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  place: { flexGrow: 1, maxWidth: "100%" },
  // Half of a dialog on the narrowest phone, so that short labels get equal buttons.
  button: { minWidth: 116 },
});
