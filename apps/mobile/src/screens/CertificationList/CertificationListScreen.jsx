import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useCertifications } from '../../hooks/useCertifications';
import { CertificationRow } from '../../components/learning/CertificationRow/CertificationRow';

export function CertificationListScreen() {
  const { t } = useTranslation();
  const query = useCertifications();
  const hasItems = query.data?.items.length > 0;

  return (
    <ScreenFrame>
      <PagedList
        query={query}
        header={hasItems && <AppText color="muted">{t('certifications.introduction')}</AppText>}
        getItemKey={({ productLineId }) => productLineId}
        renderItem={(certification) => (
          <ListGroup>
            <CertificationRow certification={certification} />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            icon="ribbon-outline"
            title={t('certifications.emptyTitle')}
            message={t('certifications.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
