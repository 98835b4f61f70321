import { useTranslation } from 'react-i18next';
import { DetailTable } from '../../../components/ui/DetailTable/DetailTable';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';

export function CertificateDetails({ certification, onOpen }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const { number, decidedAt, renewableFrom, quizResult, canApply, renewal } = certification;
  const values = {
    number: String(number),
    decidedAt: formatDate(decidedAt),
    quizResult: quizResult && t('quiz.result.score', { scorePct: quizResult.scorePct }),
    renewableFrom: !canApply && !renewal && formatDate(renewableFrom),
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          tone={isOnline ? 'primary' : 'neutral'}
          title={t('certifications.open')}
          subtitle={t(isOnline ? 'certifications.openHint' : 'certifications.offlineHint')}
          onPress={isOnline ? onOpen : undefined}
        />
      </ListGroup>
      <DetailTable
        rows={Object.entries(values).map(([name, value]) => ({
          label: t(`certifications.details.${name}`),
          value,
        }))}
      />
    </>
  );
}
