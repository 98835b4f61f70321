import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useAffectedSerials } from '../../hooks/useSafetyNotices';
import { AffectedSerialRow } from './components/AffectedSerialRow';
import { NoticeHeader } from './components/NoticeHeader';

export function SafetyNoticeScreen({ route }) {
  const { t } = useTranslation();
  const serialsQuery = useAffectedSerials(route.params.noticeId);
  const page = serialsQuery.data;

  return (
    <ScreenFrame>
      <PagedList
        query={serialsQuery}
        header={page && <NoticeHeader page={page} />}
        getItemKey={(item) => item.installationRecordId ?? item.warrantyId}
        renderItem={(affectedSerial) => <AffectedSerialRow affectedSerial={affectedSerial} />}
        emptyState={
          <EmptyState icon="clipboard-outline" message={t('safetyNotice.emptyMessage')} />
        }
      />
    </ScreenFrame>
  );
}
