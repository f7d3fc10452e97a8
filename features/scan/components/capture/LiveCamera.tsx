// The working camera with its controls. It holds the camera for as long as it is mounted.
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Bar } from "@/components/Bar";
import { LiveText } from "@/components/LiveText";
import { Segments } from "@/components/Segments";
import { Text } from "@/components/Text";
import { MAX_SCAN_PAGES } from "@/constants/limits";
import { FIXED, SPACE } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { groupBySheet } from "@/services/draft";
import type { Shutter } from "@/types/device";
import type { DraftPage, Placement } from "@/types/draft";

import { PageStrip } from "./PageStrip";
import { ShutterBar } from "./ShutterBar";
import { TopBar } from "./TopBar";
import { Viewfinder } from "./Viewfinder";
import { useShutter } from "../../hooks/useShutter";

interface Props {
  placement: Placement;
  pages: DraftPage[];
  onMode(card: boolean): void;
  onGallery(): void;
  onClose(): void;
  onDone(): void;
  onBroken(): void;
}

export function LiveCamera({
  placement,
  pages,
  onMode,
  onGallery,
  onClose,
  onDone,
  onBroken,
}: Props) {
  const { t } = useTranslation();
  const { Preview } = useApp().device.camera;
  const camera = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const retaking = placement.slot !== undefined;
  const { shoot, shooting, presses } = useShutter(camera, placement, retaking ? onDone : undefined);

  const sheets = groupBySheet(pages);
  const full = !retaking && pages.length >= MAX_SCAN_PAGES;
  const hasFront = sheets.at(-1)?.length === 1 && pages.at(-1)?.kind === "card";
  const aim = placement.card ? (hasFront ? "scan.aimBack" : "scan.aimFront") : "scan.aim";

  return (
    <Bar style={styles.fill}>
      <TopBar torch={torch} onTorch={setTorch} onClose={onClose}>
        {retaking ? (
          <Text role="heading" size={16} weight="semibold" centred>
            {t("pages.retake")}
          </Text>
        ) : (
          <Segments
            label={t("scan.mode")}
            options={[
              { value: false, label: t("scan.paper") },
              { value: true, label: t("scan.card") },
            ]}
            chosen={placement.card ?? false}
            onChange={onMode}
          />
        )}
      </TopBar>
      <Viewfinder
        counter={retaking ? undefined : t("common.pages", { count: sheets.length })}
        shots={presses}
        card={placement.card}
      >
        <Preview ref={camera} torch={torch} onReady={() => setReady(true)} onError={onBroken} />
      </Viewfinder>
      <LiveText size={13} color={FIXED.onBar} centred style={styles.hint}>
        {full ? t("scan.limit", { limit: MAX_SCAN_PAGES }) : t(aim)}
      </LiveText>
      {!retaking && <PageStrip pages={pages} />}
      <ShutterBar
        gallery={{ disabled: full, onPress: onGallery }}
        shutter={{ disabled: full || !ready || shooting, onPress: shoot }}
        // Leaving releases the camera, which would lose a shot that is still being taken.
        done={retaking ? undefined : { disabled: pages.length === 0 || shooting, onPress: onDone }}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { paddingHorizontal: SPACE.md, paddingVertical: 6 },
});
