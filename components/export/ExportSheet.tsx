// The sheet behind both Share and Export. Left as it opens, its main button sends the plain copy.
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useApp } from "@/hooks/useApp";
import type { Format } from "@/services/export";
import { say } from "@/services/language";

import { attempt, Sheet } from "../overlay";
import { SwitchRow } from "../Row";
import { Segments } from "../Segments";
import { Text } from "../Text";
import { TextField } from "../TextField";
import { type Outlet, outletsFor } from "./outlets";
import type { Errand } from "./questions";
import { runErrand } from "./run";
import { SizeChoice } from "./SizeChoice";
import { useChoices } from "./useChoices";

interface Props {
  errand: Errand;
  hasFooter: boolean;
  onClose(): void;
}

export function ExportSheet({ errand, hasFooter, onClose }: Props) {
  const { t } = useTranslation();
  const ctx = useApp();
  const { purpose, documents } = errand;
  const [{ name, pageCount }] = documents;
  const alone = documents.length === 1;
  const choices = useChoices(pageCount);
  const { fields, problems, change } = choices;
  const manyFiles = !alone || (fields.format === "jpeg" && choices.chosenPages > 1);
  const running = useRef(false);

  async function go(outlet?: Outlet) {
    const options = choices.check();
    if (!options || running.current) return;
    running.current = true;
    if (await attempt(() => runErrand(ctx, errand, options, outlet))) return onClose();
    running.current = false;
  }

  return (
    <Sheet
      title={t(purpose === "share" ? "common.share" : "export.export")}
      onClose={onClose}
      buttons={
        fields.size === "any"
          ? outletsFor(ctx, purpose).map(({ outlet, label }) => ({
              label,
              onPress: () => go(outlet),
            }))
          : [{ label: t("export.fit"), onPress: () => go() }]
      }
    >
      <Text soft numberOfLines={1} ellipsizeMode="middle">
        {alone ? name : t("common.documents", { count: documents.length })}
      </Text>
      <Segments<Format>
        label={t("export.format")}
        options={[
          { value: "pdf", label: t("export.pdf"), icon: "file-document-outline" },
          { value: "jpeg", label: t("export.jpeg"), icon: "image-outline" },
        ]}
        chosen={fields.format}
        onChange={(format) => change({ format })}
      />
      <SizeChoice label={t(manyFiles ? "export.sizeOfEach" : "export.size")} choices={choices} />
      {alone && pageCount > 1 && (
        <TextField
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          label={t("export.pages")}
          placeholder={t("export.allPages", { total: pageCount })}
          value={fields.typedPages}
          onChangeText={(typedPages) => change({ typedPages })}
          hint={t("export.pagesHint")}
          problem={problems.pages && say(problems.pages)}
        />
      )}
      {hasFooter && fields.format === "pdf" && (
        <SwitchRow
          flush
          label={t("export.footer")}
          on={fields.footer}
          onChange={(footer) => change({ footer })}
        />
      )}
      {manyFiles && purpose === "share" && (
        <Text size={13} soft>
          {t("export.asZip")}
        </Text>
      )}
    </Sheet>
  );
}
