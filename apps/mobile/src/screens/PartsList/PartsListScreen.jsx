import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { Screen } from '../../components/ui/Screen/Screen';
import { Section } from '../../components/ui/Section/Section';
import { usePartsList, usePartsListActions } from '../../hooks/usePartsList';
import { NoteField } from './components/NoteField';
import { PartsListRow } from './components/PartsListRow';
import { ShareActions } from './components/ShareActions';

export function PartsListScreen({ navigation }) {
  const { t } = useTranslation();
  const partsList = usePartsList();
  const { setNote, clearList } = usePartsListActions();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function confirmClear() {
    setIsConfirmingClear(false);
    clearList();
  }

  if (partsList.items.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="list-outline"
          title={t('partsList.emptyTitle')}
          message={t('partsList.emptyMessage')}
          action={{
            label: t('partsList.scanProduct'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={<ShareActions partsList={partsList} />}>
      <Section title={t('partsList.itemCount', { count: partsList.items.length })}>
        <ListGroup>
          {partsList.items.map((item) => (
            <PartsListRow key={item.partNumber} item={item} />
          ))}
        </ListGroup>
      </Section>
      <NoteField initialNote={partsList.note} onChange={setNote} />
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
        onConfirm={confirmClear}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
