import { useFocusEffect, useNavigation, useNavigationState } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  addPartsListItem,
  clearPartsList,
  GENERAL_LIST_ID,
  removePartsListItem,
  selectPartsList,
  selectUserLists,
  updatePartsList,
  updatePartsListItem,
  usePartsListStore,
} from '../offline/partsListStore';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';

function selectListId({ routes }) {
  const listIds = routes.flatMap(({ params }) => params?.partsListId ?? params?.projectId ?? []);
  return listIds.at(-1) ?? GENERAL_LIST_ID;
}

/** A screen uses the list of the project or parts list from which it was opened, or the general one. */
export function usePartsListKey() {
  return { userId: useCurrentUser().id, listId: useNavigationState(selectListId) };
}

/** Returns `{items, note}`. */
export function usePartsList() {
  const listKey = usePartsListKey();
  return usePartsListStore((state) => selectPartsList(state, listKey));
}

export function useFilledListIds() {
  const userId = useCurrentUser().id;
  const lists = usePartsListStore((state) => selectUserLists(state, userId));
  return Object.keys(lists).filter((listId) => lists[listId].items.length > 0);
}

export function usePartsListActions() {
  const listKey = usePartsListKey();
  return {
    setQuantity: (partNumber, quantity) => updatePartsListItem(listKey, partNumber, { quantity }),
    removeItem: (partNumber) => removePartsListItem(listKey, partNumber),
    replaceWithSuccessor(item) {
      removePartsListItem(listKey, item.partNumber);
      addPartsListItem(listKey, item, item.quantity);
    },
    setNote: (note) => updatePartsList(listKey, { note }),
    clearList: () => clearPartsList(listKey),
  };
}

/** `confirmation` holds the props of `PartsListConfirmation`, until the screen loses focus. */
export function usePartAddition() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const listKey = usePartsListKey();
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

  function addToList(part, listId) {
    const item = addPartsListItem({ ...listKey, listId }, part);
    const { title, message } = formatConfirmation({ part, item });
    setAddition({ part, item });
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(`${title}: ${message}`);
  }

  /** Moves the latest part. The screen's further parts follow it. */
  function moveAddition(partsListId) {
    removePartsListItem(listKey, addition.item.partNumber, 1);
    addToList(addition.part, partsListId);
    navigation.setParams({ partsListId });
  }

  return {
    addPart: (part) => addToList(part, listKey.listId),
    confirmation: addition && {
      ...formatConfirmation(addition),
      listId: listKey.listId,
      onMove: moveAddition,
    },
  };
}
