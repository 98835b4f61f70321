import { useNavigation } from '@react-navigation/native';
import { formatISO } from 'date-fns/formatISO';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DuplicateSerialDialog,
  isDuplicateRecord,
} from '../../components/after-sales/DuplicateSerialDialog/DuplicateSerialDialog';
import { RecordRow } from '../../components/after-sales/RecordRow/RecordRow';
import { BarcodeCamera } from '../../components/catalog/BarcodeCamera/BarcodeCamera';
import { CodeEntry } from '../../components/catalog/CodeEntry/CodeEntry';
import { PartsListConfirmation } from '../../components/after-sales/PartsListConfirmation/PartsListConfirmation';
import { ProductChoiceSheet } from '../../components/catalog/ProductChoiceSheet/ProductChoiceSheet';
import { UnitSafetyNotices } from '../../components/catalog/UnitSafetyNotices/UnitSafetyNotices';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { DateField } from '../../components/ui/Field/DateField';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { Notice } from '../../components/ui/Notice/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback/QueryFallback';
import { Screen } from '../../components/ui/Screen/Screen';
import { useCodeEntry } from '../../hooks/useCodeEntry';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useProject } from '../../hooks/useProjects';
import { listProductChoices } from '../../utils/listProductChoices';
import { formatProductName } from '../../utils/productNames';
import { useStyles } from './ProjectScanScreen.styles';
import { useProjectScan } from './useProjectScan';

function ProjectScanner({ project }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { updateRecord, deleteRecord } = useProjectActions();
  const dateForm = useFormik({
    initialValues: { installDate: formatISO(new Date(), { representation: 'date' }) },
  });
  const { addedRecords, ambiguousScan, ...scanning } = useProjectScan(
    project,
    dateForm.values.installDate,
  );
  const codeEntry = useCodeEntry(scanning.handleScan);
  const duplicateRecord = addedRecords.find(isDuplicateRecord);

  function changeInstallDate(fieldName, installDate) {
    dateForm.setFieldValue(fieldName, installDate);
    addedRecords.forEach((record) => updateRecord(project, record, { installDate }));
  }

  const footer = (
    <>
      {scanning.partConfirmation && <PartsListConfirmation {...scanning.partConfirmation} />}
      <View style={styles.summary}>
        <View style={styles.summaryTexts}>
          <AppText variant="cardTitle">
            {t('projectScan.addedCount', { count: addedRecords.length })}
          </AppText>
          <AppText variant="metadata" color="muted" numberOfLines={1}>
            {project.consumerName}
          </AppText>
        </View>
        <Button
          label={t('common.done')}
          onPress={() => navigation.goBack()}
          style={styles.doneButton}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.camera}>
        <BarcodeCamera
          onLabelScanned={codeEntry.handleLabel}
          isPaused={Boolean(ambiguousScan ?? duplicateRecord)}
        />
      </View>
      {scanning.warningKey && <Notice tone="warning" message={t(scanning.warningKey)} />}
      {addedRecords.map((record) => (
        <UnitSafetyNotices key={record.id} unit={record} />
      ))}
      {addedRecords.length > 0 || scanning.isLookingUp ? (
        <ListGroup>
          {scanning.isLookingUp && (
            <ListRow icon="search-outline" tone="neutral" title={t('scan.lookingUp')} />
          )}
          {addedRecords.map((record) => (
            <RecordRow
              key={record.id}
              record={record}
              action={
                <IconButton
                  icon="trash-outline"
                  label={t('partsList.removePart', {
                    name: record.serial ?? formatProductName(record.product),
                  })}
                  onPress={() => deleteRecord(project, record)}
                />
              }
            />
          ))}
        </ListGroup>
      ) : (
        <AppText color="muted" align="center">
          {t('projectScan.hint')}
        </AppText>
      )}
      <CodeEntry form={codeEntry.form} onSubmit={codeEntry.submitCode} />
      <DateField
        form={{ ...dateForm, setFieldValue: changeInstallDate }}
        name="installDate"
        label={t('warranties.installDate')}
        hint={t('projectScan.installDateHint')}
        maximumDate={new Date()}
      />
      {ambiguousScan && (
        <ProductChoiceSheet
          products={listProductChoices(ambiguousScan)}
          onSelect={scanning.chooseProduct}
          onClose={scanning.closeChoice}
        />
      )}
      {duplicateRecord && !ambiguousScan && (
        <DuplicateSerialDialog project={project} record={duplicateRecord} />
      )}
    </Screen>
  );
}

export function ProjectScanScreen({ route }) {
  const projectQuery = useProject(route.params.projectId);

  return projectQuery.data ? (
    <ProjectScanner project={projectQuery.data} />
  ) : (
    <Screen>
      <QueryFallback query={projectQuery} />
    </Screen>
  );
}
