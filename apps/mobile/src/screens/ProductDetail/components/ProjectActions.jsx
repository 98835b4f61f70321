import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DuplicateSerialDialog,
  isDuplicateRecord,
} from '../../../components/after-sales/DuplicateSerialDialog/DuplicateSerialDialog';
import { ProjectChoiceSheet } from '../../../components/after-sales/ProjectChoiceSheet/ProjectChoiceSheet';
import { ProjectPills } from '../../../components/after-sales/ProjectPills/ProjectPills';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useProjectActions } from '../../../hooks/useProjectActions';
import { useRecentProjects } from '../../../hooks/useProjects';
import { useDevice } from '../../../providers/DeviceProvider';
import { createUnit } from '../../../utils/projects';
import { useStyles } from './ProjectActions.styles';

/** Adds the unit to the latest project or to a chosen one, and links the projects that have it. */
export function ProjectActions({ product, serialRecord }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const projects = useRecentProjects();
  const { addRecord } = useProjectActions();
  const [addedRecordId, setAddedRecordId] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  // Offline, the serial in a barcode has no serial record yet.
  const unit = createUnit({ product, serialRecord, serial: useRoute().params.scannedSerial });

  const installations = projects.flatMap((project) =>
    project.records
      .filter(({ id, serial }) => id === addedRecordId || (serial && serial === unit.serial))
      .map((record) => ({ project, record })),
  );
  const addition = installations.find(({ record }) => record.id === addedRecordId);
  const isInProject = (project) => installations.some((item) => item.project.id === project.id);
  const [latestProject] = projects;

  function addToProject(project) {
    setIsChoosing(false);
    if (!isInProject(project)) {
      haptics.signalSuccess();
      setAddedRecordId(addRecord(project, unit));
    }
  }

  function openForm() {
    setIsChoosing(false);
    navigation.navigate('ProjectForm', { unit });
  }

  function getAdditionRowProps() {
    if (!latestProject) {
      return { title: t('productProjects.addToNew'), onPress: openForm };
    }
    const label = t('productProjects.addToOther');
    if (isInProject(latestProject)) {
      return { title: label, onPress: () => setIsChoosing(true) };
    }
    return {
      title: t('productProjects.add'),
      subtitle: latestProject.consumerName,
      onPress: () => addToProject(latestProject),
      action: (
        <IconButton
          icon="chevron-down"
          color="primary"
          label={label}
          onPress={() => setIsChoosing(true)}
          style={styles.choiceButton}
        />
      ),
    };
  }

  return (
    <>
      <ListGroup>
        {installations.map(({ project, record }) => (
          <ListRow
            key={record.id}
            icon={record.errorCode ? 'alert-circle-outline' : 'checkmark'}
            tone={record.errorCode ? 'danger' : 'success'}
            title={t('productProjects.installed')}
            subtitle={project.consumerName}
            onPress={() =>
              navigation.navigate('ProjectDetail', { projectId: project.id }, { pop: true })
            }
          >
            <ProjectPills items={[record]} />
          </ListRow>
        ))}
        {!addition && <ListRow icon="add" {...getAdditionRowProps()} />}
      </ListGroup>
      {isChoosing && (
        <ProjectChoiceSheet
          title={t('productProjects.add')}
          firstRow={{ icon: 'add', title: t('projectForm.title'), onPress: openForm }}
          onSelect={addToProject}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {addition && isDuplicateRecord(addition.record) && <DuplicateSerialDialog {...addition} />}
    </>
  );
}
