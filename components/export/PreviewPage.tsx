// One page of a finished copy, drawn from the very file that will leave.
import { useTranslation } from "react-i18next";

import { longerSide } from "@/core/geometry/sizes";
import { useStored } from "@/hooks/useStored";
import type { Copy } from "@/services/export";
import { sayError } from "@/services/language";

import { Notice } from "../Notice";
import { Spinner } from "../Spinner";
import { UncachedImage } from "../UncachedImage";
import { Zoomable } from "../zoom";

/** About a screen pixel for each at the deepest zoom, so that the preview hides no flaw. */
const SIDE = 2600;

export function PreviewPage({ copy, index, label }: { copy: Copy; index: number; label: string }) {
  const { t } = useTranslation();
  const { path, format, pages } = copy;
  const view = { path, index, scale: SIDE / longerSide(pages[index]) };
  const {
    data: uri,
    error,
    refetch,
  } = useStored({
    key: ["preview", path, index],
    tables: [],
    read: async ({ engine, files }, signal) =>
      format === "jpeg"
        ? files.uri(path)
        : engine.call("showPage", view, { signal, priority: "screen" }),
  });

  if (error) {
    return (
      <Notice
        failed
        icon="image-off-outline"
        title={t("errors.cannotShow")}
        text={sayError(error)}
        buttons={[{ label: t("common.retry"), kind: "outline", onPress: refetch }]}
      />
    );
  }
  if (!uri) return <Spinner />;
  return (
    <Zoomable size={pages[index]}>
      <UncachedImage accessible accessibilityLabel={label} uri={uri} allowDownscaling={false} />
    </Zoomable>
  );
}
