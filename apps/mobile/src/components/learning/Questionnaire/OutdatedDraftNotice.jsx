import { useTranslation } from 'react-i18next';
import { useHasOutdatedAnswerDraft } from '../../../hooks/useAnswerDraft';
import { Notice } from '../../ui/Notice/Notice';

export function OutdatedDraftNotice({ questionnaire }) {
  const { t } = useTranslation();
  const hasOutdatedDraft = useHasOutdatedAnswerDraft(questionnaire);
  return hasOutdatedDraft && <Notice tone="warning" message={t('questionnaire.outdatedDraft')} />;
}
