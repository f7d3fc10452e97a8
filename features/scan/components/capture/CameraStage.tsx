// What every camera screen shows: the camera, or why there is none and what to do instead.
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ButtonProps } from "@/components/Button";
import { FlatHeader } from "@/components/FlatHeader";
import { Notice } from "@/components/Notice";
import { attempt } from "@/components/overlay";
import { Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { takeInPhotos } from "@/components/takeInPhotos";
import { MAX_SCAN_PAGES } from "@/constants/limits";
import { FIXED } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useDraftPages } from "@/hooks/useDraft";
import type { Placement } from "@/types/draft";

import { LiveCamera } from "./LiveCamera";
import { useCameraPermission } from "../../hooks/useCameraPermission";

interface Props extends Omit<Placement, "card"> {
  /** Room for the home bar, where no tab bar makes it. */
  bottomInset?: number;
  onClose(): void;
  /** Called by Done, or by the one shot of a retake. */
  onDone(): void;
}

export function CameraStage({ documentId, slot, bottomInset, onClose, onDone }: Props) {
  const { t } = useTranslation();
  const ctx = useApp();
  const focused = useIsFocused();
  const permission = useCameraPermission(focused);
  const pages = useDraftPages(documentId).filter(({ kind }) => kind !== "saved");
  const [card, setCard] = useState(false);
  const [broken, setBroken] = useState(false);
  const placement = slot ? { documentId, slot } : { documentId, card };
  const room = slot ? 1 : MAX_SCAN_PAGES - pages.length;
  const refused = permission !== null && permission !== "granted";

  const pickPhotos = () =>
    attempt(async () => {
      const picked = await ctx.device.pickers.photos(room);
      const added = await takeInPhotos(ctx, slot ? picked.slice(0, 1) : picked, placement);
      if (added && (slot || refused || broken)) onDone();
    });

  if (refused || broken) {
    const buttons: ButtonProps[] = [
      refused
        ? {
            label: t("scan.openSettings"),
            onPress: () => attempt(() => ctx.device.system.openSettings("app")),
          }
        : { label: t("common.retry"), onPress: () => setBroken(false) },
      { label: t("scan.pickInstead"), disabled: room === 0, onPress: pickPhotos },
    ];
    if (pages.length > 0 && !slot) buttons.push({ label: t("scan.review"), onPress: onDone });
    return (
      <Screen>
        <FlatHeader title={t(slot ? "pages.retake" : "tabs.Scan")} onBack={onClose} />
        <Notice
          failed
          icon="camera-off-outline"
          title={t(refused ? "scan.denied" : "scan.broken")}
          text={t(refused ? "scan.deniedHint" : "scan.brokenHint")}
          buttons={buttons}
        />
      </Screen>
    );
  }

  return (
    <Screen night>
      {focused && permission === null && <Spinner color={FIXED.white} />}
      {focused && permission === "granted" && (
        <LiveCamera
          placement={placement}
          pages={pages}
          onMode={setCard}
          onGallery={pickPhotos}
          onClose={onClose}
          onDone={onDone}
          onBroken={() => setBroken(true)}
        />
      )}
      <View style={{ height: bottomInset }} />
    </Screen>
  );
}
