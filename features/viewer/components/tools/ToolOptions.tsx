// The choices of the tool that is on: its colours, and a button that does what its gesture does.
import { useTranslation } from "react-i18next";

import { ColourDots } from "@/components/ColourDots";
import { INK_SWATCHES, MARKER_SWATCHES } from "@/constants/swatches";
import { FIXED } from "@/constants/theme";

import { ChosenOptions } from "./ChosenOptions";
import { type BarAction, BarButtons, OptionsBar } from "./OptionsBar";
import { useMarks, useVisit, useVisitState } from "../../hooks/useVisit";
import { isMovable, middleOfView, setMode, type Tool } from "../../store/visit";
import { chooseLines } from "../dialogs/LinesSheet";
import { listMarks } from "../dialogs/MarksSheet";
import { addNote } from "../dialogs/NoteDialog";
import { sign } from "../dialogs/SignatureSheet";

function useActions(tool: Tool): BarAction[] {
  const { t } = useTranslation();
  const visit = useVisit();
  const done: BarAction = {
    icon: "check",
    label: t("common.done"),
    onPress: () => setMode(visit, null),
  };
  const list: BarAction = {
    icon: "format-list-bulleted",
    label: t("viewer.marks.list"),
    onPress: () => listMarks(visit),
  };
  switch (tool) {
    case "highlight":
    case "underline":
      return [
        {
          icon: "format-list-checks",
          label: t("viewer.lines.choose"),
          onPress: () => chooseLines(visit, tool),
        },
        done,
      ];
    case "text":
      return [
        {
          icon: "plus",
          label: t("viewer.note.add"),
          onPress: () => addNote(visit, middleOfView(visit)),
        },
        list,
        done,
      ];
    case "signature":
      return [
        { icon: "plus", label: t("viewer.tools.signature"), onPress: () => sign(visit) },
        list,
        done,
      ];
    case "eraser":
      return [list, done];
    case "pen":
      return [done];
  }
}

export function ToolOptions({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const { state, pages } = useVisit();
  const colors = useVisitState("colors");
  const chosenId = useVisitState("chosenId");
  const chosen = useMarks("annotations").find(({ id }) => id === chosenId);
  const page = pages.find(({ id }) => id === chosen?.pageId);
  const actions = useActions(tool);
  const hint = t(`viewer.hints.${tool}`);

  if (chosen && page) return <ChosenOptions mark={chosen} page={page} />;
  if (tool === "eraser" || isMovable(tool)) return <OptionsBar hint={hint} actions={actions} />;
  return (
    <OptionsBar hint={hint}>
      <ColourDots
        swatches={tool === "pen" ? INK_SWATCHES : MARKER_SWATCHES}
        chosen={colors[tool]}
        ring={FIXED.white}
        onChange={(color) => state.setState({ colors: { ...colors, [tool]: color } })}
      />
      <BarButtons actions={actions} />
    </OptionsBar>
  );
}
