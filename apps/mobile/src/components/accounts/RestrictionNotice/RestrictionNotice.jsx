import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';

/** Says that the company is suspended or waits for verification. Otherwise it renders nothing. */
export function RestrictionNotice({ statusSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSuspended, isVerificationPending } = statusSummary ?? {};

  if (isSuspended) {
    return (
      <>
        <Notice
          tone="warning"
          title={t('company.suspended.title')}
          message={t('company.suspended.message')}
        />
        <Button
          label={t('company.suspended.contactService')}
          variant="secondary"
          onPress={() => navigation.navigate('ContactService')}
        />
      </>
    );
  }
  return (
    isVerificationPending && (
      <Notice
        icon="hourglass-outline"
        title={t('company.verificationPending.title')}
        message={t('company.verificationPending.message')}
      />
    )
  );
}
