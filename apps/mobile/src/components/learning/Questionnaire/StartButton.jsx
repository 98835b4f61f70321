import { useTranslation } from 'react-i18next';
import { useHasAnswerDraft } from '../../../hooks/useAnswerDraft';
import { Button } from '../../ui/Button/Button';

/** Shows `label`, or offers to resume if the user has unsent answers. */
export function StartButton({ questionnaire, label, onPress }) {
  const { t } = useTranslation();
  const hasDraft = useHasAnswerDraft(questionnaire);

  return <Button label={hasDraft ? t('questionnaire.resume') : label} onPress={onPress} />;
}
