import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback/QueryFallback';
import { Screen } from '../../components/ui/Screen/Screen';
import { useProject } from '../../hooks/useProjects';
import { useProjectGrant } from '../../hooks/useWarranties';
import { GrantForm } from './components/GrantForm';

/** The parameter `recordIds` is the initial selection. */
export function ProjectWarrantiesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, recordIds } = route.params;
  const projectQuery = useProject(projectId);
  const grant = useProjectGrant(projectId);
  const project = projectQuery.data;

  if (!project) {
    return (
      <Screen>
        <QueryFallback query={projectQuery} />
      </Screen>
    );
  }

  const hasWarranty = (recordId) => project.records.find(({ id }) => id === recordId)?.warrantyId;
  // After a lost response, the refetched project shows whether the grant arrived.
  const isGranted =
    grant.isSuccess || (grant.error?.isRetryable && grant.variables.recordIds.every(hasWarranty));
  if (!isGranted) {
    return (
      <GrantForm
        projectQuery={projectQuery}
        initialRecordIds={recordIds}
        onGrant={grant.mutateAsync}
      />
    );
  }

  const { consumerEmail = project.consumerEmail, recordIds: grantedIds } = grant.variables;
  return (
    <Screen footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <EmptyState
        icon="shield-checkmark-outline"
        tone="success"
        title={t('projectWarranties.granted', { count: grantedIds.length })}
        message={t('projectWarranties.grantedMessage', { count: grantedIds.length, consumerEmail })}
      />
    </Screen>
  );
}
