import type { Language } from "@/types/library";

export const LANGUAGES: Language[] = ["hi", "mr", "en"];
