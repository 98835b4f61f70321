import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DeletionButton } from '../../components/after-sales/DeletionButton/DeletionButton';
import { GrantCard } from '../../components/after-sales/GrantCard/GrantCard';
import { RecordRow } from '../../components/after-sales/RecordRow/RecordRow';
import { SyncStateNotice } from '../../components/after-sales/SyncStateNotice/SyncStateNotice';
import { UnitSafetyNotices } from '../../components/catalog/UnitSafetyNotices/UnitSafetyNotices';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { Notice } from '../../components/ui/Notice/Notice';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { Section } from '../../components/ui/Section/Section';
import { usePartsList } from '../../hooks/usePartsList';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useProject } from '../../hooks/useProjects';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { listExtendableRecords } from '../../utils/projects';
import { ProjectHeading } from './components/ProjectHeading';

function ProjectContent({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useCurrentUser().role === 'owner';
  const { deleteProject } = useProjectActions();
  const { id: projectId, records, userName, errorCode } = project;
  const partCount = usePartsList().items.length;
  const extendableRecords = listExtendableRecords(project);
  const hasPendingChanges = [project, ...records].some(
    (item) => item.pendingSync && !item.errorCode,
  );
  const productCountText = t('projects.productCount', { count: records.length });
  const openForm = () => navigation.navigate('ProjectEdit', { projectId });

  return (
    <>
      <ProjectHeading project={project} onEdit={openForm} />
      {!project.consumerName && <Notice tone="neutral" message={t('project.erased')} />}
      {project.isPartial && <Notice tone="neutral" message={t('project.partial')} />}
      {(errorCode || hasPendingChanges) && <SyncStateNotice errorCode={errorCode} />}
      {errorCode && <Button label={t('project.correct')} onPress={openForm} />}
      {records.map((record) => (
        <UnitSafetyNotices key={record.id} unit={record} />
      ))}
      {isOwner && extendableRecords.length > 0 && <GrantCard records={extendableRecords} />}
      {records.length > 0 ? (
        <Section title={productCountText}>
          <ListGroup>
            {records.map((record) => (
              <RecordRow
                key={record.id}
                record={record}
                onPress={() =>
                  navigation.navigate('InstallationRecordDetail', {
                    projectId,
                    recordId: record.id,
                  })
                }
              />
            ))}
          </ListGroup>
        </Section>
      ) : (
        <EmptyState
          icon="scan-outline"
          title={productCountText}
          message={t('project.emptyMessage')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="list-outline"
          title={t('partsList.title')}
          subtitle={
            partCount > 0
              ? t('partsList.itemCount', { count: partCount })
              : t('project.partsListHint')
          }
          onPress={() => navigation.navigate('PartsList', { partsListId: projectId })}
        />
      </ListGroup>
      {userName && (
        <AppText variant="metadata" color="muted" align="center">
          {t('project.author', { name: userName })}
        </AppText>
      )}
      <DeletionButton kind="project" subject={project} onDelete={() => deleteProject(project)} />
    </>
  );
}

export function ProjectDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const projectQuery = useProject(projectId);

  return (
    <QueryScreen
      query={projectQuery}
      getTitle={(project) => project.consumerName}
      titleOffset={50}
      renderFooter={() => (
        <Button
          icon="scan-outline"
          label={t('projectScan.title')}
          onPress={() => navigation.navigate('ProjectScan', { projectId })}
        />
      )}
    >
      {(project) => <ProjectContent project={project} />}
    </QueryScreen>
  );
}
