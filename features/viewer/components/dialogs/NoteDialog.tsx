// Types or edits a note. It closes only once the note is stored, so nothing typed is lost.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ColourDots } from "@/components/ColourDots";
import { askToDiscard } from "@/components/dialogs";
import { attempt, Dialog, present } from "@/components/overlay";
import { Range } from "@/components/Range";
import { TextField } from "@/components/TextField";
import { FONT_SIZE } from "@/constants/limits";
import { INK_SWATCHES } from "@/constants/swatches";
import { useStored } from "@/hooks/useStored";
import { layOutNote, newAnnotation } from "@/services/annotations";
import { sayError } from "@/services/language";
import type { Annotation, TextMark } from "@/types/annotations";
import type { Page } from "@/types/library";

import { chooseMark, type PagePoint, showMark, type Visit } from "../../store/visit";

type Note = Annotation & TextMark;

interface Props {
  visit: Visit;
  page: Page;
  /** A note with no text is not on the page yet. */
  original: Note;
  onClose(): void;
}

function NoteDialog({ visit, page, original, onClose }: Props) {
  const { t } = useTranslation();
  const [note, setNote] = useState(original);
  const [saving, setSaving] = useState(false);
  const { text, fontSize, color } = note;
  const isNew = original.text === "";
  const { error } = useStored({
    key: ["note", note.id, text, fontSize],
    tables: [],
    read: (ctx, signal) => layOutNote(ctx, note, page, signal),
  });

  async function store() {
    const laidOut = await layOutNote(visit.ctx, note, page);
    await visit.marks.make({ before: isNew ? [] : [original], after: [laidOut] });
    visit.state.setState(({ colors }) => ({ fontSize, colors: { ...colors, text: color } }));
    chooseMark(visit, laidOut);
    showMark(visit, laidOut);
    onClose();
  }

  async function save() {
    setSaving(true);
    await attempt(store);
    setSaving(false);
  }

  async function leave() {
    if (
      text.trim() === original.text.trim() ||
      (await askToDiscard(t("viewer.note.discardHint"), t("viewer.note.discard")))
    )
      onClose();
  }

  return (
    <Dialog
      title={t(isNew ? "viewer.note.add" : "viewer.note.edit")}
      onClose={leave}
      buttons={[
        { label: t("common.cancel"), onPress: leave },
        { label: t("common.save"), disabled: saving || text.trim() === "", onPress: save },
      ]}
    >
      <TextField
        autoFocus
        multiline
        label={t("viewer.note.field")}
        value={text}
        problem={error && sayError(error)}
        onChangeText={(typed) => setNote({ ...note, text: typed })}
        style={styles.text}
      />
      <Range
        {...FONT_SIZE}
        label={t("viewer.note.size")}
        value={fontSize}
        onChange={(size) => setNote({ ...note, fontSize: size })}
      />
      <ColourDots
        swatches={INK_SWATCHES}
        chosen={color}
        onChange={(ink) => setNote({ ...note, color: ink })}
      />
    </Dialog>
  );
}

export function editNote(visit: Visit, page: Page, note: Note): Promise<void> {
  return present((close) => (
    <NoteDialog visit={visit} page={page} original={note} onClose={close} />
  ));
}

/** The first line starts at the point, and is level with it. */
export function addNote(visit: Visit, { page, at }: PagePoint): Promise<void> {
  const { fontSize, colors } = visit.state.getState();
  const start = { x: at.x, y: at.y - 0.7 * fontSize, w: 0, h: 0 };
  const blank: TextMark = { kind: "text", text: "", fontSize, color: colors.text, rects: [start] };
  return editNote(visit, page, newAnnotation(visit.ctx, page.id, blank));
}

const styles = StyleSheet.create({ text: { minHeight: 96, maxHeight: 160 } });
