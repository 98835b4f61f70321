import { useFocusEffect } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { exportText } from '../offline/files/exportFile';
import {
  addPartsListItem,
  deletePartsList,
  removePartsListItem,
  selectPartsList,
  setPartsListNote,
  setPartsListQuantity,
  usePartsListStore,
} from '../offline/partsListStore';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';
import { formatPartsListCsv, formatPartsListText } from '../utils/partsListExport';
import { useDeviceAction } from './useDeviceAction';

/** Returns the signed-in account's `{items, note}`. */
export function usePartsList() {
  const { id: userId } = useCurrentUser();
  return usePartsListStore((state) => selectPartsList(state, userId));
}

export function usePartsListActions() {
  const { id: userId } = useCurrentUser();
  return {
    setQuantity: (partNumber, quantity) => setPartsListQuantity(userId, partNumber, quantity),
    removeItem: (partNumber) => removePartsListItem(userId, partNumber),
    setNote: (note) => setPartsListNote(userId, note),
    clearList: () => deletePartsList(userId),
  };
}

/** `confirmation` is the `{title, message}` of the latest `addPart`, until the screen loses focus. */
export function usePartAddition() {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { id: userId } = useCurrentUser();
  const [addition, setAddition] = useState(null);

  useFocusEffect(useCallback(() => () => setAddition(null), []));

  function formatConfirmation({ part, item }) {
    return {
      title: t('partsList.added', { quantity: item.quantity }),
      message: part.successor
        ? t('partsList.addedSuccessor', { name: item.name, partNumber: part.partNumber })
        : item.name,
    };
  }

  function addPart(part) {
    const item = addPartsListItem(userId, part);
    const { title, message } = formatConfirmation({ part, item });
    setAddition({ part, item });
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(`${title}: ${message}`);
  }

  return { addPart, confirmation: addition && formatConfirmation(addition) };
}

/** `shareList('text' | 'csv')` opens the share sheet. */
export function usePartsListSharing(partsList) {
  const { t } = useTranslation();
  const { fileSystem, sharing } = useDevice();

  const { runAction, error } = useDeviceAction(async (exportFormat) => {
    if (exportFormat === 'text') {
      return sharing.shareText(formatPartsListText(partsList, t));
    }
    // A directory per export: the receiving app may read an earlier file later.
    const time = Date.now();
    const path = `${time}/${t('partsList.title')} ${format(time, 'yyyy-MM-dd')}.csv`;
    const uri = await exportText(fileSystem, path, formatPartsListCsv(partsList, t));
    return sharing.shareFile(uri, 'text/csv');
  });

  return { shareList: runAction, error };
}
