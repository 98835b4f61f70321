import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { FilterChips } from '../../components/ui/FilterChips/FilterChips';
import { Notice } from '../../components/ui/Notice/Notice';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SearchBar } from '../../components/ui/SearchBar/SearchBar';
import { useObsoleteChanges, useProjects } from '../../hooks/useProjects';
import { useSearchInput } from '../../hooks/useSearchInput';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { GRANT_PERIOD_DAYS } from '../../utils/installDate';
import { ObsoleteChangesCard } from './components/ObsoleteChangesCard';
import { ProjectCard } from './components/ProjectCard';

const FILTERS = ['all', 'extendable'];
const EMPTY_STATE_ICONS = {
  all: 'briefcase-outline',
  extendable: 'shield-checkmark-outline',
  search: 'search-outline',
};

export function ProjectListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOwner = useCurrentUser().role === 'owner';
  const { text, setText, query: q } = useSearchInput();
  const [selectedFilter, setSelectedFilter] = useState(route.params?.filter ?? 'all');
  const filter = isOwner ? selectedFilter : 'all';
  const projectsQuery = useProjects({ q, filter });
  const emptyStateKey = q ? 'search' : filter;
  const hasNoProjects = emptyStateKey === 'all' && projectsQuery.data?.items.length === 0;

  const headerItems = useObsoleteChanges().map((changes) => (
    <ObsoleteChangesCard key={changes[0].projectId} changes={changes} />
  ));
  if (projectsQuery.data?.isPartial && projectsQuery.error) {
    headerItems.push(<Notice key="partial" tone="neutral" message={t('projects.partialList')} />);
  }

  return (
    <ScreenFrame
      footer={
        <Button
          label={t('projectForm.title')}
          icon="add"
          onPress={() => navigation.navigate('ProjectForm')}
        />
      }
    >
      {!hasNoProjects && (
        <SearchBar
          label={t('projects.search')}
          placeholder={t('projects.searchPlaceholder')}
          text={text}
          onChangeText={setText}
        >
          {isOwner && (
            <FilterChips
              options={FILTERS.map((value) => ({ value, label: t(`projects.filters.${value}`) }))}
              value={filter}
              onChange={setSelectedFilter}
            />
          )}
        </SearchBar>
      )}
      <PagedList
        query={projectsQuery}
        header={headerItems.length > 0 && headerItems}
        renderItem={(project) => (
          <ProjectCard
            project={project}
            showsDeadline={isOwner}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={EMPTY_STATE_ICONS[emptyStateKey]}
            title={t(`projects.empty.${emptyStateKey}.title`)}
            message={t(`projects.empty.${emptyStateKey}.message`, { dayCount: GRANT_PERIOD_DAYS })}
          />
        }
      />
    </ScreenFrame>
  );
}
