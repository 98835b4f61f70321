import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../components/accounts/LegalLinks/LegalLinks';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { EMAIL_INPUT_PROPS, TextField } from '../../components/ui/Field/TextField';
import { Hero } from '../../components/ui/Hero/Hero';
import { IconTile } from '../../components/ui/IconTile/IconTile';
import { Notice } from '../../components/ui/Notice/Notice';
import { Screen } from '../../components/ui/Screen/Screen';
import { FormSubmitButton } from '../../components/ui/SubmitButton/SubmitButton';
import { Wordmark } from '../../components/ui/Wordmark/Wordmark';
import { useForm } from '../../hooks/useForm';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { useSession, useSessionActions } from '../../hooks/useSession';
import { signInSchema } from '../../validation/auth.schemas';
import { useStyles } from './SignInScreen.styles';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, isExpired, signOutReason } = useSession();
  const { requestCode } = useSessionActions();
  const { manufacturerName } = useProgramSettings();
  const form = useForm({
    initialValues: { email: user?.email ?? '' },
    schema: signInSchema,
    onSubmit: async ({ email }) => {
      await requestCode(email);
      navigation.navigate('SignInCode', { email });
    },
  });
  const isResuming = isExpired && form.values.email === user.email;

  return (
    <Screen hasHeader={false}>
      <Wordmark />
      <Hero style={styles.hero}>
        <IconTile icon="barcode-outline" tone="onBrand" size={56} />
        <AppText variant="hero" color="onBrand" role="heading">
          {t('signIn.headline')}
        </AppText>
        {Boolean(manufacturerName) && (
          <AppText color="onBrand">{t('signIn.manufacturer', { manufacturerName })}</AppText>
        )}
      </Hero>
      {signOutReason && (
        <Notice
          tone={signOutReason === 'accountDeleted' ? 'success' : 'primary'}
          message={t(`signIn.${signOutReason}`)}
        />
      )}
      {isResuming ? (
        <Notice message={t('signIn.sessionExpired')} />
      ) : (
        <AppText color="muted">{t('signIn.introduction')}</AppText>
      )}
      <TextField
        form={form}
        name="email"
        label={t('signIn.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <FormSubmitButton form={form} label={t('signIn.sendCode')} />
      {isResuming && (
        <Button
          label={t('signIn.useOtherAddress')}
          variant="text"
          onPress={() => form.resetForm({ values: { email: '' } })}
        />
      )}
      <LegalLinks />
    </Screen>
  );
}
