import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button/Button';
import { useStoredProjects } from '../../../hooks/useProjects';

/** Starts a project with the contact of the accepted `request`, or opens the one that has it. */
export function ProjectButton({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useStoredProjects().find(
    ({ customerRequestId }) => customerRequestId === request.id,
  );

  return project ? (
    <Button
      variant="secondary"
      icon="briefcase-outline"
      label={t('project.open')}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  ) : (
    <Button
      icon="briefcase-outline"
      label={t('project.start')}
      onPress={() => navigation.navigate('ProjectForm', { request })}
    />
  );
}
