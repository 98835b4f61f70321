import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { TextField } from '../../components/ui/Field/TextField';
import { IconTile } from '../../components/ui/IconTile/IconTile';
import { Screen } from '../../components/ui/Screen/Screen';
import { FormSubmitButton } from '../../components/ui/SubmitButton/SubmitButton';
import { useForm } from '../../hooks/useForm';
import { useSessionActions } from '../../hooks/useSession';
import { signInCodeSchema } from '../../validation/auth.schemas';
import { ResendCodeButton } from './components/ResendCodeButton';
import { useStyles } from './SignInCodeScreen.styles';

export function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { verifyCode } = useSessionActions();
  const form = useForm({
    initialValues: { code: '' },
    schema: signInCodeSchema,
    onSubmit: async ({ code }) => {
      const { registrationToken, endedMembership } = await verifyCode(email, code);
      if (registrationToken) {
        navigation.replace('Registration', { email, registrationToken, endedMembership });
      }
    },
  });

  return (
    <Screen>
      <IconTile icon="mail-unread-outline" size={56} />
      <AppText variant="section" role="heading">
        {t('signInCode.headline')}
      </AppText>
      <AppText color="muted">{t('signInCode.introduction', { email })}</AppText>
      <TextField
        form={form}
        name="code"
        label={t('signInCode.code')}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        onSubmitEditing={form.submitForm}
        inputStyle={styles.codeInput}
      />
      <FormSubmitButton form={form} label={t('signInCode.submit')} />
      <ResendCodeButton email={email} />
    </Screen>
  );
}
