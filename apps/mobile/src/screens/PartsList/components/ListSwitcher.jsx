import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/ui/FilterChips/FilterChips';
import { useFilledListIds } from '../../../hooks/usePartsList';
import { useStoredProjects } from '../../../hooks/useProjects';
import { GENERAL_LIST_ID } from '../../../offline/partsListStore';

const MAX_LABEL_LENGTH = 18;

function truncateLabel(label) {
  const characters = Array.from(label);
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH).join('')}…`
    : label;
}

/** Starts with the list that the screen was opened for, so that its chip is in view. */
export function ListSwitcher({ listId, onChange }) {
  const { t } = useTranslation();
  const projects = useStoredProjects();
  const [initialListId] = useState(listId);
  const listIds = new Set([initialListId, GENERAL_LIST_ID, ...useFilledListIds(), listId]);

  function createOption(value) {
    const projectName = projects.find(({ id }) => id === value)?.consumerName;
    const fallbackKey = value === GENERAL_LIST_ID ? 'partsList.general' : 'project.title';
    return {
      value,
      label: truncateLabel(projectName ?? t(fallbackKey)),
    };
  }

  return (
    listIds.size > 1 && (
      <FilterChips options={Array.from(listIds, createOption)} value={listId} onChange={onChange} />
    )
  );
}
