import { useCallback, useEffect, useState } from "react";
import { readDraft, saveDraft } from "../actions/studio.js";
import { useApp, useSignal, useStored } from "../context/AppContext.js";
import { onBackground } from "../context/listeners/appState.js";
import { createDebouncedJob } from "../context/listeners/debouncedJob.js";
import { draftDoc } from "../storage/names.js";
import { createSignal } from "../utils/common/signal.js";
import { useLoaded } from "./common/useLoaded.js";

function createAutosave(app, id) {
  const unsaved = createSignal(null);
  const job = createDebouncedJob(app, async () => {
    const content = unsaved.get();
    if (!content) return;
    await saveDraft(app, id, content);
    if (unsaved.get() === content) unsaved.set(null);
  });
  function change(edit) {
    unsaved.set(
      edit(unsaved.get() ?? app.store.get().docs[draftDoc(id)].content),
    );
    job.request();
  }
  return { unsaved, change, job };
}

/** A draft that saves itself as it is typed. */
export function useDraft(id) {
  const app = useApp();
  const [{ unsaved, change, job }] = useState(() => createAutosave(app, id));
  const { error, isLoading, reload } = useLoaded(
    useCallback(() => readDraft(app, id), [app, id]),
  );
  const stored = useStored(({ docs }) => docs[draftDoc(id)]);
  const content = useSignal(unsaved) ?? stored?.content;

  useEffect(() => {
    const stop = onBackground(job.flush);
    return () => {
      stop();
      job.flush();
    };
  }, [job]);

  return {
    stored,
    content,
    change,
    save: job.run,
    loading: { error, isLoading, reload },
  };
}
