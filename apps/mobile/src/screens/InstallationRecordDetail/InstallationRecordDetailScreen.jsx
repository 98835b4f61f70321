import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { Notice } from '../../components/ui/Notice/Notice';
import { ProductRow } from '../../components/catalog/ProductRow/ProductRow';
import { RecordSyncNotice } from '../../components/after-sales/RecordSyncNotice/RecordSyncNotice';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { WarrantyTable } from '../../components/after-sales/WarrantyTable/WarrantyTable';
import { useInstallationRecord } from '../../hooks/useInstallationRecords';
import { DeleteRecordButton } from './components/DeleteRecordButton';
import { RecordWarranty } from './components/RecordWarranty';

export function InstallationRecordDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const recordQuery = useInstallationRecord(route.params.recordId);

  function openProduct({ materialNumber }) {
    navigation.navigate('ProductDetail', { materialNumber });
  }

  function openForm(record) {
    navigation.navigate('InstallationRecordEdit', { record });
  }

  return (
    <QueryScreen
      query={recordQuery}
      renderFooter={(record) =>
        record.errorCode && (
          <Button label={t('installationRecord.correct')} onPress={() => openForm(record)} />
        )
      }
    >
      {(record) => (
        <>
          {record.pendingSync && <RecordSyncNotice record={record} />}
          {!record.errorCode && <RecordWarranty record={record} />}
          {record.product && (
            <ListGroup>
              <ProductRow product={record.product} onPress={() => openProduct(record.product)} />
            </ListGroup>
          )}
          <WarrantyTable warranty={record} />
          {!record.consumerName && (
            <Notice tone="neutral" message={t('installationRecord.erased')} />
          )}
          {Boolean(record.note) && (
            <Card>
              <AppText color="muted">{t('installationRecord.note')}</AppText>
              <AppText selectable>{record.note}</AppText>
            </Card>
          )}
          {record.userName && (
            <AppText variant="metadata" color="muted" align="center">
              {t('installationRecord.author', { name: record.userName })}
            </AppText>
          )}
          {record.consumerName && !record.errorCode && (
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => openForm(record)}
            />
          )}
          <DeleteRecordButton record={record} />
        </>
      )}
    </QueryScreen>
  );
}
