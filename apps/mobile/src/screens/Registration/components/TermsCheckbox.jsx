import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ui/ChoiceRow/ChoiceRow';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { useProgramSettings } from '../../../hooks/useProgramSettings';

export function TermsCheckbox({ form }) {
  const { t } = useTranslation();
  const { termsUrl } = useProgramSettings();
  const { hasAcceptedTerms } = form.values;

  return (
    Boolean(termsUrl) && (
      <ListGroup>
        <ChoiceRow
          role="checkbox"
          label={t('register.acceptTerms')}
          isSelected={hasAcceptedTerms}
          onPress={() => form.setFieldValue('hasAcceptedTerms', !hasAcceptedTerms)}
        />
      </ListGroup>
    )
  );
}
