// The version, privacy in plain words, and the licences of what the app is built on.
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import licences from "@/assets/licences.json";
import { Card } from "@/components/Card";
import { HeaderCard } from "@/components/HeaderCard";
import { present, Sheet } from "@/components/overlay";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { ScrollColumn } from "@/components/ScrollColumn";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import type { ScreenProps } from "@/types/routes";

import { Group } from "../components/Group";

function showLicence(name: string, text: string) {
  return present((close) => (
    <Sheet title={name} onClose={close}>
      <Text size={13} selectable>
        {text}
      </Text>
    </Sheet>
  ));
}

export function AboutScreen({ navigation }: ScreenProps<"About">) {
  const { t } = useTranslation();
  const { version } = useApp().device.system;
  return (
    <Screen>
      <HeaderCard title={t("settings.about")} onBack={navigation.goBack} />
      <ScrollColumn>
        <Card style={styles.hero}>
          <Image
            source={require("@/assets/images/logo.png")}
            accessibilityLabel=""
            style={styles.logo}
          />
          <Text size={20} weight="bold">
            {t("common.appName")}
          </Text>
          <Text centred>{t("settings.tagline")}</Text>
          <Text size={13} soft>
            {t("settings.version", { version })}
          </Text>
        </Card>
        <Group title={t("settings.privacy")} icon="shield-lock-outline">
          <Row icon="cellphone-check" label={t("settings.promises.local")} />
          <Row icon="share-variant-outline" label={t("settings.promises.shared")} />
          <Row icon="account-off-outline" label={t("settings.promises.noAccount")} />
          <Row icon="cloud-off-outline" label={t("settings.promises.noCloud")} />
        </Group>
        <Group folded title={t("settings.licences")} icon="license">
          <Row label={t("settings.licencesHint")} />
          {licences.works.map(({ name, licence, text }) => (
            <Row
              key={name}
              label={name}
              hint={licence}
              onPress={() => showLicence(name, licences.texts[text])}
            />
          ))}
        </Group>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: SPACE.xs, padding: SPACE.lg, borderRadius: 20 },
  logo: { width: 72, height: 72, marginBottom: SPACE.sm },
});
