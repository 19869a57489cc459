import type { Body, RunPreview } from '@tallyrun/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Assignee } from '@/services/dispatch.api';
import { runImportsApi } from '@/services/run-imports.api';
import { dropDraft, findDraft, saveDraft } from '@/stores/drafts.store';
import { usePreferenceStore } from '@/stores/preferences.store';
import { newId } from '@/utils/new-id';

const DRAFT = 'run-import';
/** A longer list was not typed here, so it can be pasted again. Its fixes are then found again too. */
const LONGEST_KEPT_TEXT = 50_000;

/** What the owner decides in the preview. */
export type ImportChoices = Omit<Body<'previewRun'>, 'text'>;

interface ImportDraft {
  id: string;
  name: string;
  text: string;
  fileName: string | null;
  assignee: Assignee;
  choices: ImportChoices;
  /** Of the text that `choices` and `id` belong to. */
  fingerprint: number | null;
}

function fingerprintOf(text: string): number {
  let hash = text.length;
  for (let at = 0; at < text.length; at++) hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0;
  return hash;
}

const restoredDraft = (): ImportDraft => ({
  id: newId(),
  name: '',
  text: '',
  fileName: null,
  assignee: null,
  choices: {},
  fingerprint: null,
  ...findDraft(DRAFT)?.values,
});

/** An import from the first paste to the saved run. */
export function useRunImport() {
  const [draft, setDraft] = useState(restoredDraft);
  const [preview, setPreview] = useState<RunPreview | null>(null);
  const reading = useMutation({
    mutationFn: runImportsApi.preview,
    networkMode: 'always',
    gcTime: 0,
  });
  const language = usePreferenceStore((preferences) => preferences.language);
  const { id, text, choices, assignee } = draft;

  const change = (changes: Partial<ImportDraft>) =>
    setDraft((current) => ({ ...current, ...changes }));

  useEffect(() => {
    const tooLong = draft.text.length > LONGEST_KEPT_TEXT;
    saveDraft(DRAFT, {
      id: draft.id,
      values: tooLong ? { ...draft, text: '', fileName: null } : draft,
    });
  }, [draft]);

  async function openPreview(): Promise<void> {
    const fingerprint = fingerprintOf(text);
    const { amountToCollect, courierFee } = choices;
    // Fixes name lines, so they go when the text changes.
    const known = fingerprint === draft.fingerprint;
    const next = known
      ? { id, choices }
      : { id: newId(), choices: { amountToCollect, courierFee } };
    change({ ...next, fingerprint });
    setPreview(await reading.mutateAsync({ ...next.choices, text }));
  }

  function choose(changes: ImportChoices): void {
    change({ choices: { ...choices, ...changes } });
    reading.mutate({ ...choices, ...changes, text }, { onSuccess: setPreview });
  }

  async function pickFile(): Promise<void> {
    const file = await runImportsApi.pickFile();
    if (file) change(file);
  }

  async function create(name: string) {
    const outcome = await runImportsApi.create({
      ...choices,
      id,
      name,
      text,
      assigneeId: assignee?.id,
    });
    dropDraft(DRAFT);
    return outcome;
  }

  return {
    draft,
    change,
    pickFile,
    shareTemplate: (fileName: string) => runImportsApi.shareTemplate(language, fileName),
    preview,
    openPreview,
    closePreview: () => {
      reading.reset();
      setPreview(null);
    },
    choose,
    /** While either holds, the preview is older than the choices. */
    rereading: reading.isPending,
    failure: reading.error,
    create,
  };
}

export type RunImporting = ReturnType<typeof useRunImport>;
