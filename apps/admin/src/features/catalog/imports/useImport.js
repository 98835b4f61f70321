import { useState } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { formatCount } from '../../../formatters';
import { useApiMutation } from '../../../hooks/useApi';
import { createDraft, saveDraft } from './mapping/mappingDrafts';
import { useSpreadsheetUpload } from './useSpreadsheetUpload';

/** The steps of one import: read a sample, edit and save the mapping, run it dry, run it. */
export function useImport(kind) {
  const showNotification = useNotify();
  const refreshPage = useRefresh();
  const [draft, setDraft] = useState(null);
  const saving = useApiMutation(saveDraft, { onSuccess: setDraft });
  const sampling = useSpreadsheetUpload('/import-file-previews');
  const importing = useSpreadsheetUpload(`/imports/${kind.id}`, { onSettled: reportOutcome });

  /** The administrator may have opened another page during a long import. */
  function reportOutcome(result, error, { file, dryRun }) {
    if (dryRun) {
      return;
    }
    if (error) {
      showNotification(`${file.name}: ${error.message}`, { type: 'error' });
    } else {
      const skipNote =
        result.errorCount > 0 ? `, ${formatCount(result.errorCount, 'row')} skipped` : '';
      showNotification(`${file.name} imported${skipNote}`, { type: 'success' });
      refreshPage();
    }
  }

  function startDryRun({ file, encoding }, { savedMapping }) {
    importing.mutate({ file, encoding, mappingId: savedMapping?.id, dryRun: true });
  }

  function replaceDraft(newDraft) {
    setDraft(newDraft);
    saving.reset();
    importing.reset();
  }

  function handleSample(sample, source) {
    const newDraft = createDraft(kind, source.file, sample);
    setDraft(newDraft);
    if (!newDraft.needsSaving) {
      startDryRun(source, newDraft);
    }
  }

  return {
    draft,
    sampling,
    saving,
    importing,
    isPending: sampling.isPending || saving.isPending || importing.isPending,
    readFile(source) {
      replaceDraft(null);
      sampling.mutate({ ...source, kind: kind.id }, { onSuccess: handleSample });
    },
    changeDraft(changes) {
      replaceDraft({ ...draft, ...changes, needsSaving: true });
    },
    saveAndCheck() {
      saving.mutate(draft, {
        onSuccess: (savedDraft) => startDryRun(sampling.variables, savedDraft),
      });
    },
    confirmImport() {
      importing.mutate({ ...importing.variables, dryRun: false });
    },
  };
}
