import { useTranslation } from 'react-i18next';
import { DeletionButton } from '../../components/after-sales/DeletionButton/DeletionButton';
import { isDuplicateRecord } from '../../components/after-sales/DuplicateSerialDialog/DuplicateSerialDialog';
import { SyncStateNotice } from '../../components/after-sales/SyncStateNotice/SyncStateNotice';
import { ProductRow } from '../../components/catalog/ProductRow/ProductRow';
import { UnitSafetyNotices } from '../../components/catalog/UnitSafetyNotices/UnitSafetyNotices';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { DetailTable } from '../../components/ui/DetailTable/DetailTable';
import { IconTile } from '../../components/ui/IconTile/IconTile';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { useFormatters } from '../../hooks/useFormatters';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useProjectRecord } from '../../hooks/useProjects';
import { createProductParams } from '../../utils/projects';
import { RecordWarranty } from './components/RecordWarranty';

export function InstallationRecordDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const recordQuery = useProjectRecord(route.params);
  const { updateRecord, deleteRecord } = useProjectActions();

  function openForm({ id: recordId, projectId }) {
    navigation.navigate('InstallationRecordEdit', { projectId, recordId });
  }

  function renderCorrections({ project, record }) {
    return (
      record.errorCode && (
        <>
          <Button label={t('installationRecord.correct')} onPress={() => openForm(record)} />
          {isDuplicateRecord(record) && (
            <Button
              variant="secondary"
              label={t('duplicateSerial.confirm')}
              onPress={() => updateRecord(project, record, { rejectsDuplicate: false })}
            />
          )}
        </>
      )
    );
  }

  return (
    <QueryScreen query={recordQuery} renderFooter={renderCorrections}>
      {({ project, record }) => (
        <>
          {record.pendingSync && <SyncStateNotice errorCode={record.errorCode} />}
          <ListGroup>
            {record.product && (
              <ProductRow
                product={record.product}
                onPress={() => navigation.navigate('ProductDetail', createProductParams(record))}
              />
            )}
            <ListRow
              leading={<IconTile icon="briefcase-outline" size={56} />}
              title={project.consumerName ?? t('warranties.erasedConsumer')}
              subtitle={project.address}
              onPress={() => navigation.popTo('ProjectDetail', { projectId: project.id })}
            />
          </ListGroup>
          <UnitSafetyNotices unit={record} isDetailed />
          {!record.errorCode && <RecordWarranty project={project} record={record} />}
          <DetailTable
            rows={[
              { label: t('warranties.serial'), value: record.serial },
              {
                label: t('installationRecord.productionDate'),
                value: record.productionDate && formatDate(record.productionDate),
              },
              { label: t('warranties.installDate'), value: formatDate(record.installDate) },
            ]}
          />
          {record.userName && (
            <AppText variant="metadata" color="muted" align="center">
              {t('installationRecord.author', { name: record.userName })}
            </AppText>
          )}
          {!record.errorCode && (
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => openForm(record)}
            />
          )}
          <DeletionButton
            kind="installationRecord"
            subject={record}
            onDelete={() => deleteRecord(project, record)}
          />
        </>
      )}
    </QueryScreen>
  );
}
