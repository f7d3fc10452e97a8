// Text recognition with ML Kit's bundled models.
import TextRecognition, {
  type TextElement,
  type TextLine,
  TextRecognitionScript,
} from "@react-native-ml-kit/text-recognition";

import { Refusal } from "@/core/jobs";
import type { RecognisedLine, Recogniser } from "@/types/recogniser";

import { fileAt } from "./places";

const MODELS = { latin: TextRecognitionScript.LATIN, devanagari: TextRecognitionScript.DEVANAGARI };

/** Our patch adds these on Android. ML Kit for iOS has neither. */
type Patched<Found> = Found & { confidence?: number; angle?: number };

function lineOf(line: Patched<TextLine>): RecognisedLine {
  // Android may leave a word's box out, and then the line's own has to do.
  const words = line.elements.flatMap(
    ({ text, frame = line.frame, confidence }: Patched<TextElement>) => {
      if (!frame) return [];
      const box = { x: frame.left, y: frame.top, w: frame.width, h: frame.height };
      return { text, box, confidence: confidence || undefined };
    },
  );
  // ML Kit gives 0 for a confidence that it does not know.
  return { words, confidence: line.confidence || null, angle: line.angle ?? null };
}

export const recogniser: Recogniser = {
  async read(path, script) {
    const file = fileAt(path);
    // On iOS a missing picture would crash the app.
    if (!file.exists) throw new Refusal("errors.missingFile");
    const { blocks } = await TextRecognition.recognize(file.uri, MODELS[script]);
    return blocks
      .map(({ lines }) => ({ lines: lines.map(lineOf).filter(({ words }) => words.length > 0) }))
      .filter(({ lines }) => lines.length > 0);
  },
};
