import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { Screen } from '../../components/ui/Screen/Screen';
import { Section } from '../../components/ui/Section/Section';
import { usePartsList, usePartsListActions, usePartsListKey } from '../../hooks/usePartsList';
import { usePartsListCheck } from '../../hooks/usePartsListCheck';
import { useProject } from '../../hooks/useProjects';
import { GENERAL_LIST_ID } from '../../offline/partsListStore';
import { ListSwitcher } from './components/ListSwitcher';
import { NoteField } from './components/NoteField';
import { PartsListRow } from './components/PartsListRow';
import { ProjectProducts } from './components/ProjectProducts';
import { ShareActions } from './components/ShareActions';

function ListContent({ partsList: { items, note } }) {
  const { t } = useTranslation();
  const { setNote, clearList } = usePartsListActions();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <>
      <Section title={t('partsList.itemCount', { count: items.length })}>
        <ListGroup>
          {items.map((item) => (
            <PartsListRow key={item.partNumber} item={item} />
          ))}
        </ListGroup>
      </Section>
      <NoteField initialNote={note} onChange={setNote} />
      <Button
        variant="dangerText"
        label={t('partsList.clear')}
        onPress={() => setIsConfirmingClear(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingClear}
        isDestructive
        title={t('partsList.clearTitle')}
        message={t('partsList.clearMessage')}
        confirmLabel={t('common.clear')}
        onConfirm={clearList}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </>
  );
}

/** Shows the list of the optional parameter `partsListId`. */
export function PartsListScreen({ navigation }) {
  const { t } = useTranslation();
  const { listId } = usePartsListKey();
  const partsList = usePartsList();
  const isGeneral = listId === GENERAL_LIST_ID;
  const { data: project } = useProject(isGeneral ? undefined : listId);
  const isEmpty = partsList.items.length === 0;
  const scanAction = {
    label: t('partsList.scanProduct'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
  };

  usePartsListCheck();

  return (
    <Screen
      footer={
        !isEmpty && <ShareActions partsList={partsList} projectName={project?.consumerName} />
      }
    >
      <ListSwitcher
        listId={listId}
        onChange={(partsListId) => navigation.setParams({ partsListId })}
      />
      {isEmpty ? (
        <EmptyState
          icon="list-outline"
          title={t('partsList.emptyTitle')}
          message={t(isGeneral ? 'partsList.emptyMessage' : 'partsList.emptyProjectMessage')}
          action={isGeneral && scanAction}
        />
      ) : (
        <ListContent key={listId} partsList={partsList} />
      )}
      {project && <ProjectProducts project={project} />}
    </Screen>
  );
}
