// Holds the screen while a job runs, with its progress and a way to stop it.
import { useTranslation } from "react-i18next";
import { createStore, type StoreApi, useStore } from "zustand";

import type { Context } from "@/services/context";
import type { Job, Progress } from "@/types/jobs";

import { ProgressBar } from "../ProgressBar";
import { Spinner } from "../Spinner";
import { Dialog } from "./Dialog";
import { attempt } from "./questions";
import { present } from "./store";

interface Running {
  progress?: Progress;
  stopping?: boolean;
}

interface Wording {
  title: string;
  /** Shows "Page n of N" under the title. */
  countsPages?: boolean;
}

interface Props extends Wording {
  store: StoreApi<Running>;
  onCancel(): void;
}

function ProgressDialog({ title, countsPages, store, onCancel }: Props) {
  const { t } = useTranslation();
  const { progress, stopping } = useStore(store);
  const count = progress && {
    page: Math.min(Math.floor(progress.done) + 1, progress.total),
    total: progress.total,
  };
  return (
    <Dialog
      title={title}
      text={countsPages && count ? t("common.pageOf", count) : undefined}
      onClose={onCancel}
      buttons={[
        {
          label: t(stopping ? "common.stopping" : "common.cancel"),
          kind: "outline",
          disabled: stopping,
          onPress: onCancel,
        },
      ]}
    >
      {progress ? (
        <ProgressBar label={title} done={progress.done} total={progress.total} />
      ) : (
        <Spinner small />
      )}
    </Dialog>
  );
}

/** Gives undefined if the job is cancelled, or after saying why it failed. */
export function withProgress<Result>(
  { device }: Context,
  wording: Wording,
  work: (job: Required<Job>) => Promise<Result>,
): Promise<Result | undefined> {
  return attempt(async () => {
    const store = createStore<Running>(() => ({}));
    const control = new AbortController();
    const cancel = () => {
      store.setState({ stopping: true });
      control.abort();
    };
    let hide = () => {};
    void present((close) => {
      hide = close;
      return <ProgressDialog {...wording} store={store} onCancel={cancel} />;
    });
    const letSleep = device.system.keepAwake();
    try {
      return await work({
        signal: control.signal,
        onProgress: (progress) => store.setState({ progress }),
      });
    } finally {
      letSleep();
      hide();
    }
  });
}
