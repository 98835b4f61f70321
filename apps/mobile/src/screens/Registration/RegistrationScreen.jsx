import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { CompanyFields } from '../../components/accounts/CompanyFields/CompanyFields';
import { DraftNotice } from '../../components/ui/DraftNotice/DraftNotice';
import { CODE_INPUT_PROPS, TextField } from '../../components/ui/Field/TextField';
import { LegalLinks } from '../../components/accounts/LegalLinks/LegalLinks';
import { Notice } from '../../components/ui/Notice/Notice';
import { Screen } from '../../components/ui/Screen/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl/SegmentedControl';
import { FormSubmitButton } from '../../components/ui/SubmitButton/SubmitButton';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRegistration } from '../../hooks/useRegistration';
import { i18n } from '../../i18n/i18n';
import { registrationSchema } from '../../validation/auth.schemas';
import { EndedMembership } from './components/EndedMembership';
import { TermsCheckbox } from './components/TermsCheckbox';

function createInitialValues() {
  const { regionCode } = getLocales()[0];
  const country = i18n.exists(`countries.${regionCode}`) ? regionCode : '';
  return {
    // Joining comes first, so that an employee does not create a duplicate company.
    mode: 'join',
    name: '',
    inviteCode: '',
    company: { name: '', vatId: '', street: '', postcode: '', city: '', country, phone: '' },
    hasAcceptedTerms: false,
  };
}

export function RegistrationScreen({ navigation, route }) {
  const { email, registrationToken, endedMembership } = route.params;
  const { t } = useTranslation();
  const { registerUser, continueWithEarlierFields } = useRegistration(registrationToken);
  const form = useDraftForm({
    draftKey: `registration:${email.toLowerCase()}`,
    initialValues: createInitialValues(),
    schema: registrationSchema,
    onSubmit: ({ values: { name, inviteCode, company, hasAcceptedTerms } }) =>
      registerUser({ name, inviteCode, company, hasAcceptedTerms }),
  });
  const isJoining = form.values.mode === 'join';

  function returnToSignIn() {
    form.discardDraft();
    navigation.reset({ routes: [{ name: 'SignIn' }] });
  }

  function signInWithEarlierFields() {
    form.discardDraft();
    return continueWithEarlierFields();
  }

  function renderSubmission() {
    if (continueWithEarlierFields) {
      return (
        <>
          <Notice message={t('register.earlierFieldsArrived')} />
          <Button label={t('register.continue')} onPress={signInWithEarlierFields} />
        </>
      );
    }
    if (form.submitError?.code === 'UNAUTHENTICATED') {
      return (
        <>
          <Notice tone="warning" message={t('register.expired')} />
          <Button label={t('register.restart')} onPress={navigation.popToTop} />
        </>
      );
    }
    return (
      <FormSubmitButton
        form={form}
        label={t(isJoining ? 'register.submitJoin' : 'register.submitCreate')}
      />
    );
  }

  return (
    <Screen>
      <DraftNotice form={form} />
      {endedMembership && <EndedMembership {...route.params} onDeleted={returnToSignIn} />}
      <AppText variant="section" role="heading">
        {t(endedMembership ? 'register.returningHeadline' : 'register.headline')}
      </AppText>
      <TextField
        form={form}
        name="name"
        label={t('register.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <SegmentedControl
        options={[
          { value: 'join', label: t('register.joinCompany') },
          { value: 'create', label: t('register.createCompany') },
        ]}
        value={form.values.mode}
        onChange={(mode) => form.setFieldValue('mode', mode, false)}
      />
      <AppText color="muted">{t(isJoining ? 'register.joinHint' : 'register.createHint')}</AppText>
      {isJoining ? (
        <TextField
          form={form}
          name="inviteCode"
          label={t('register.inviteCode')}
          {...CODE_INPUT_PROPS}
          onSubmitEditing={form.submitForm}
        />
      ) : (
        <CompanyFields form={form} namePrefix="company." />
      )}
      <TermsCheckbox form={form} />
      {renderSubmission()}
      <LegalLinks />
    </Screen>
  );
}
