import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice/Notice';

/** Stands at the top of each `useDraftForm`. */
export function DraftNotice({ form }) {
  const { t } = useTranslation();
  return (
    form.isDraftRestored && <Notice icon="create-outline" message={t('common.draftRestored')} />
  );
}
