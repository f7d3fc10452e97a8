// The row under the thumb: the gallery, the shutter and Done.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Gradient } from "@/components/Gradient";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { FIXED, SPACE } from "@/constants/theme";

interface Action {
  disabled: boolean;
  onPress(): void;
}

interface Props {
  gallery: Action;
  shutter: Action;
  done?: Action;
}

export function ShutterBar({ gallery, shutter, done }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton glass icon="image-multiple-outline" label={t("scan.gallery")} {...gallery} />
      </View>
      <Touchable aria-label={t("scan.shutter")} {...shutter} style={styles.ring}>
        <Gradient style={styles.disc} />
      </Touchable>
      <View style={styles.side}>{done && <Button label={t("common.done")} {...done} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, padding: SPACE.sm },
  side: { flex: 1, alignItems: "center" },
  ring: { padding: 4, borderWidth: 3, borderRadius: 36, borderColor: FIXED.white },
  disc: { width: 58, height: 58, borderRadius: 29 },
});
