import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { Notice } from '../../components/ui/Notice/Notice';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useScanActions, useScanHistory } from '../../hooks/useScans';
import { DayHeading } from './components/DayHeading';
import { getScanName, ScanRow } from './components/ScanRow';

export function ScanHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useScanHistory();
  const { deleteScan } = useScanActions();
  const [scanToDelete, setScanToDelete] = useState(null);
  const { items: scans = [], pendingCount = 0 } = query.data ?? {};

  function renderScan(scan, index) {
    const isFirstOfDay = index === 0 || !isSameDay(scan.at, scans[index - 1].at);
    return (
      <>
        {isFirstOfDay && <DayHeading time={scan.at} />}
        <ScanRow scan={scan} onDelete={() => setScanToDelete(scan)} />
      </>
    );
  }

  function confirmDeletion() {
    deleteScan(scanToDelete.id);
    setScanToDelete(null);
  }

  return (
    <ScreenFrame>
      <PagedList
        query={query}
        renderItem={renderScan}
        header={
          pendingCount > 0 && (
            <Notice
              icon="cloud-upload-outline"
              message={t('scanHistory.pendingCount', { count: pendingCount })}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="barcode-outline"
            title={t('scanHistory.emptyTitle')}
            message={t('scanHistory.emptyMessage')}
            action={{
              label: t('scanHistory.scanProduct'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
            }}
          />
        }
      />
      {scanToDelete && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('scanHistory.deleteTitle')}
          message={t('scanHistory.deleteMessage', { name: getScanName(scanToDelete) })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setScanToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}
