import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { FilterChips } from '../../components/ui/FilterChips/FilterChips';
import { Notice } from '../../components/ui/Notice/Notice';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SearchBar } from '../../components/ui/SearchBar/SearchBar';
import { useInstallationRecords } from '../../hooks/useInstallationRecords';
import { useSearchInput } from '../../hooks/useSearchInput';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { GRANT_PERIOD_DAYS } from '../../utils/installDate';
import { RecordCard } from './components/RecordCard';

const FILTERS = ['all', 'extendable'];
const EMPTY_STATE_ICONS = {
  all: 'clipboard-outline',
  extendable: 'shield-checkmark-outline',
  search: 'search-outline',
};

export function InstallationRecordListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOwner = useCurrentUser().role === 'owner';
  const { text, setText, query: q } = useSearchInput();
  const [selectedFilter, setSelectedFilter] = useState(route.params?.filter ?? 'all');
  const filter = isOwner ? selectedFilter : 'all';
  const recordsQuery = useInstallationRecords({ q, filter });
  const emptyStateKey = q ? 'search' : filter;
  const hasNoRecords = emptyStateKey === 'all' && recordsQuery.data?.items.length === 0;

  return (
    <ScreenFrame
      footer={
        <Button
          label={t('installationRecordForm.title')}
          icon="add"
          onPress={() => navigation.navigate('InstallationRecordForm')}
        />
      }
    >
      {!hasNoRecords && (
        <SearchBar
          label={t('installationRecords.search')}
          placeholder={t('installationRecords.searchPlaceholder')}
          text={text}
          onChangeText={setText}
        >
          {isOwner && (
            <FilterChips
              options={FILTERS.map((value) => ({
                value,
                label: t(`installationRecords.filters.${value}`),
              }))}
              value={filter}
              onChange={setSelectedFilter}
            />
          )}
        </SearchBar>
      )}
      <PagedList
        query={recordsQuery}
        header={
          recordsQuery.data?.isPartial &&
          recordsQuery.error && (
            <Notice tone="neutral" message={t('installationRecords.partialList')} />
          )
        }
        renderItem={(record) => (
          <RecordCard
            record={record}
            showsDeadline={isOwner}
            onPress={() => navigation.navigate('InstallationRecordDetail', { recordId: record.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={EMPTY_STATE_ICONS[emptyStateKey]}
            title={t(`installationRecords.empty.${emptyStateKey}.title`)}
            message={t(`installationRecords.empty.${emptyStateKey}.message`, {
              dayCount: GRANT_PERIOD_DAYS,
            })}
          />
        }
      />
    </ScreenFrame>
  );
}
