// The document's name and page, undo and redo while marking, and the menu of the other jobs.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { askToRename } from "@/components/dialogs";
import { FlatHeader } from "@/components/FlatHeader";
import { IconButton } from "@/components/IconButton";
import { attempt, type MenuItem, showMenu } from "@/components/overlay";
import { useDocument } from "@/hooks/useDocument";

import { useMarks, useVisit, useVisitState } from "../hooks/useVisit";
import { setMode, showMark } from "../store/visit";
import { sign } from "./dialogs/SignatureSheet";
import { showThumbnails } from "./dialogs/Thumbnails";
import { TOOL_ICONS } from "./tools/icons";

/** Brings the mark into view, so that nothing changes out of sight. */
function StepButton({ step }: { step: "undo" | "redo" }) {
  const { t } = useTranslation();
  const visit = useVisit();
  const change = useMarks(step === "undo" ? "done" : "undone").at(-1);

  function take() {
    if (change) showMark(visit, change.after[0] ?? change.before[0]);
    void attempt(visit.marks[step]);
  }

  return <IconButton icon={step} label={t(`common.${step}`)} disabled={!change} onPress={take} />;
}

export function ViewerHeader({ marking }: { marking: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useVisit();
  const page = useVisitState("page") + 1;
  const { id, name } = useDocument(visit.document.id) ?? visit.document;
  const rename = () => askToRename({ id, name });

  const thumbnails = {
    label: t("viewer.thumbnails"),
    icon: "view-grid-outline",
    onPress: () => showThumbnails(visit),
  } satisfies MenuItem;
  const menu: MenuItem[] = [
    { label: t("viewer.tools.signature"), icon: TOOL_ICONS.signature, onPress: () => sign(visit) },
    { label: t("viewer.tools.pen"), icon: TOOL_ICONS.pen, onPress: () => setMode(visit, "pen") },
    {
      label: t("pages.title"),
      icon: "file-document-multiple-outline",
      onPress: () => navigation.navigate("ManagePages", { documentId: id }),
    },
    thumbnails,
    { label: t("files.rename"), icon: "pencil-outline", onPress: rename },
  ];

  return (
    <FlatHeader
      title={name}
      subtitle={t("common.pageOf", { page, total: visit.pages.length })}
      onBack={navigation.goBack}
      titleAction={{ hint: t("files.rename"), onPress: rename }}
      actions={
        <>
          {marking && <StepButton step="undo" />}
          {marking && <StepButton step="redo" />}
          {!marking && <IconButton {...thumbnails} />}
          <IconButton
            icon="dots-vertical"
            label={t("viewer.more")}
            onPress={() => showMenu(name, menu)}
          />
        </>
      }
    />
  );
}
