import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice/Notice';

/** Shows a notice if `form`, a `useDraftForm`, has restored a draft. Render it above the fields. */
export function DraftNotice({ form }) {
  const { t } = useTranslation();
  return (
    form.isDraftRestored && <Notice icon="create-outline" message={t('common.draftRestored')} />
  );
}
