import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice/Notice';
import { SubmitButton } from '../../../components/SubmitButton/SubmitButton';

export function ScanStatus({ scan, onRetry }) {
  const { t } = useTranslation();

  switch (scan.outcome) {
    case 'loading':
      return <Notice icon="search-outline" message={t('scan.lookingUp')} />;
    case 'unknown':
      return (
        <Notice
          tone="warning"
          title={t('errors.PRODUCT_NOT_FOUND')}
          message={t('scan.notFoundMessage', { code: scan.code })}
        />
      );
    case 'unreachable':
      return <SubmitButton label={t('common.retry')} error={scan.error} onPress={onRetry} />;
    default:
      return null;
  }
}
