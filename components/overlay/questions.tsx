// The dialogs that need no form: a confirmation, a notice, and the report of a failure.
import { Cancelled } from "@/core/jobs";
import { i18n, sayError } from "@/services/language";

import { Dialog } from "./Dialog";
import { present } from "./store";

interface Question {
  title: string;
  text: string;
  /** The label of the button that goes ahead. */
  action: string;
  danger?: boolean;
}

export async function confirm({ title, text, action, danger }: Question): Promise<boolean> {
  const agreed = await present<true>((close) => (
    <Dialog
      title={title}
      text={text}
      onClose={close}
      buttons={[
        { label: i18n.t("common.cancel"), onPress: close },
        { label: action, kind: danger ? "danger" : "primary", onPress: () => close(true) },
      ]}
    />
  ));
  return agreed ?? false;
}

export function inform(title: string, text: string): Promise<void> {
  return present((close) => (
    <Dialog
      title={title}
      text={text}
      onClose={close}
      buttons={[{ label: i18n.t("common.ok"), onPress: close }]}
    />
  ));
}

/** Runs what the user asked for. If it fails, says why and gives undefined. */
export async function attempt<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Cancelled)) await inform(i18n.t("errors.title"), sayError(error));
    return undefined;
  }
}
