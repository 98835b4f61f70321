import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice/Notice';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useProject } from '../../hooks/useProjects';
import { ProjectForm } from './components/ProjectForm';

export function ProjectEditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const projectQuery = useProject(route.params.projectId);
  const { updateProject } = useProjectActions();

  function saveChanges(project, changes) {
    if (Object.keys(changes).length > 0 || project.errorCode) {
      updateProject(project, changes);
    }
  }

  return (
    <QueryScreen query={projectQuery}>
      {(project) =>
        project.consumerName ? (
          <ProjectForm
            draftKey={`project.${project.id}`}
            project={project}
            onSubmit={({ changes }) => saveChanges(project, changes)}
            onSuccess={() => navigation.goBack()}
          />
        ) : (
          <Notice tone="neutral" message={t('project.erased')} />
        )
      }
    </QueryScreen>
  );
}
