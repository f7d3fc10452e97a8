// The files in dev/public/samples/, which `npm run samples` draws.

export interface Sample {
  file: string;
  label: string;
}

export const SAMPLE_PHOTOS: Sample[] = [
  { file: "invoice.jpg", label: "English invoice, tilted" },
  { file: "notice.jpg", label: "Marathi notice, in shadow" },
  { file: "letter.jpg", label: "Hindi letter, upside down" },
  { file: "card-front.jpg", label: "Library card, front" },
  { file: "card-back.jpg", label: "Library card, back" },
];

export const SAMPLE_PDFS: Sample[] = [
  { file: "Office papers.pdf", label: "Three languages, with text" },
  { file: "Scanned notice.pdf", label: "A scan with no text" },
  { file: "Protected.pdf", label: "Needs a password" },
];
