// Pickers that offer the samples beside this computer's own files.
import { present, Sheet } from "@/components/overlay";
import { Row } from "@/components/Row";
import { MIME } from "@/constants/files";
import type { Pickers } from "@/types/device";
import type { Destination, OutsideFile } from "@/types/files";

import { download, outsideFiles, sampleFile } from "./outside";
import { type Sample, SAMPLE_PDFS, SAMPLE_PHOTOS } from "../samples/catalogue";

export const downloads: Destination = { label: "Downloads", save: download };

function browse(accept: string, multiple: boolean): Promise<OutsideFile[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(outsideFiles(input.files));
    input.click();
  });
}

async function pick(title: string, accept: string, choices: Record<string, Sample[]>) {
  const open = await present<() => Promise<OutsideFile[]>>((close) => (
    <Sheet
      title={title}
      onClose={close}
      buttons={[
        {
          label: "From this computer",
          icon: "laptop",
          onPress: () => close(() => browse(accept, true)),
        },
      ]}
    >
      {Object.entries(choices).map(([label, samples]) => (
        <Row
          key={label}
          flush
          label={label}
          onPress={() => close(() => Promise.all(samples.map(({ file }) => sampleFile(file))))}
        />
      ))}
    </Sheet>
  ));
  return (await open?.()) ?? [];
}

const oneByOne = (samples: Sample[]) =>
  Object.fromEntries(samples.map((sample) => [sample.label, [sample]]));

export const pickers: Pickers = {
  photos: () =>
    pick("Pick photos", "image/*", {
      "All sample photos": SAMPLE_PHOTOS,
      ...oneByOne(SAMPLE_PHOTOS),
    }),
  pdfs: () => pick("Pick a PDF", MIME.pdf, oneByOne(SAMPLE_PDFS)),
  archive: async () => (await browse(MIME.zip, false))[0] ?? null,
  folder: async () => downloads,
};
