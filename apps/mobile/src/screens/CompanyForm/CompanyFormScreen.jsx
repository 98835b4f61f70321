import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { CompanyFields } from '../../components/accounts/CompanyFields/CompanyFields';
import { DraftNotice } from '../../components/ui/DraftNotice/DraftNotice';
import { Notice } from '../../components/ui/Notice/Notice';
import { Screen } from '../../components/ui/Screen/Screen';
import { FormSubmitButton } from '../../components/ui/SubmitButton/SubmitButton';
import { useCompany, useUpdateCompany } from '../../hooks/useCompany';
import { useDraftForm } from '../../hooks/useDraftForm';
import { isSamePostcodeArea } from '../../utils/isSamePostcodeArea';
import { companySchema } from '../../validation/company.schemas';

function createInitialValues({ name, vatId, street, postcode, city, country, formattedPhone }) {
  return { name, vatId: vatId ?? '', street, postcode, city, country, phone: formattedPhone };
}

export function CompanyFormScreen({ navigation, route }) {
  const companyQuery = useCompany();
  const company = companyQuery.data ?? route.params.company;
  const { t } = useTranslation();
  const update = useUpdateCompany();
  const form = useDraftForm({
    draftKey: `company:${company.id}`,
    initialValues: createInitialValues(company),
    schema: companySchema,
    onSubmit: ({ changes }) => update.mutateAsync(changes),
    onSuccess: closeScreen,
  });

  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function discardChanges() {
    form.discardDraft();
    closeScreen();
  }

  return (
    <Screen query={companyQuery}>
      <DraftNotice form={form} />
      <CompanyFields form={form} />
      {company.isVerified && !isSamePostcodeArea(company, form.values) && (
        <Notice tone="warning" message={t('company.relocationWarning')} />
      )}
      <FormSubmitButton form={form} label={t('common.save')} />
      <Button label={t('company.discardChanges')} variant="text" onPress={discardChanges} />
    </Screen>
  );
}
