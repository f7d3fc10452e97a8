// The bundled faces. A phone takes one family for a run of text, so the text chooses it.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { NotoSansDevanagari_400Regular } from "@expo-google-fonts/noto-sans-devanagari/400Regular";
import { NotoSansDevanagari_600SemiBold } from "@expo-google-fonts/noto-sans-devanagari/600SemiBold";

export const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
};

const FAMILIES = {
  regular: ["Inter_400Regular", "NotoSansDevanagari_400Regular"],
  semibold: ["Inter_600SemiBold", "NotoSansDevanagari_600SemiBold"],
  bold: ["Inter_700Bold", "NotoSansDevanagari_600SemiBold"],
} satisfies Record<string, (keyof typeof FONTS)[]>;

export type Weight = keyof typeof FAMILIES;

/** Devanagari gets taller lines, or its vowel signs are clipped above and below. */
export function typeFor(text: string, size: number, weight: Weight) {
  const devanagari = /[\u0900-\u097F]/.test(text);
  return {
    fontFamily: FAMILIES[weight][Number(devanagari)],
    fontSize: size,
    lineHeight: Math.round(size * (devanagari ? 1.55 : 1.35)),
  };
}
