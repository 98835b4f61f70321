import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ApiError } from '../api/ApiError';
import {
  enqueueRecordChange,
  listQueuedRecords,
  recordQueue,
  subscribeToChangeResults,
} from '../offline/installationRecords/recordQueue';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as recordsService from '../services/installationRecords.service';
import { lookUpProduct } from '../services/products.service';
import { matchesListQuery } from '../utils/installationRecords';
import { useQueueItems, useQueueSynchronization } from './useOfflineQueue';
import { usePagedQuery } from './usePagedQuery';

const NO_WARRANTY = { isExtended: false, warrantyId: null };

const recordKeys = {
  all: ['installationRecords'],
  lists: ['installationRecords', 'list'],
  completeList: ['installationRecords', 'list', { q: '', filter: 'all' }],
  getList: (listQuery) => ['installationRecords', 'list', listQuery],
  getDetail: (recordId) => ['installationRecords', 'detail', recordId],
  getSerialLookup: (serial) => ['installationRecords', 'serialLookup', serial],
};

function listCachedRecords(queryClient, queryKey) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
}

function updateCachedPages(queryClient, queryKey, updateItems) {
  queryClient.setQueriesData(
    { queryKey },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}

/** Keeps an accepted change on screen, even if the connection ends before the next refetch. */
async function cacheChangeResult(queryClient, { recordId, record }) {
  await queryClient.cancelQueries({ queryKey: recordKeys.all });
  updateCachedPages(queryClient, recordKeys.lists, (items) =>
    items.flatMap((item) => (item.id === recordId ? (record ?? []) : item)),
  );
  if (record) {
    queryClient.setQueryData(recordKeys.getDetail(recordId), record);
    if (
      !listCachedRecords(queryClient, recordKeys.completeList).some(({ id }) => id === recordId)
    ) {
      updateCachedPages(queryClient, recordKeys.completeList, (items, pageIndex) =>
        pageIndex === 0 ? [record, ...items] : items,
      );
    }
  }
  queryClient.invalidateQueries({ queryKey: recordKeys.all });
}

/**
 * Lists the queued records, then the server's. Until the server has answered `listQuery`, which is
 * `{q, filter}`, `data` has `isPartial` and the matches among the records on the phone.
 */
export function useInstallationRecords(listQuery) {
  const queryClient = useQueryClient();
  const changes = useQueueItems(recordQueue);
  const query = usePagedQuery({
    queryKey: recordKeys.getList(listQuery),
    fetchPage: (pageOptions) => recordsService.listRecords({ ...listQuery, ...pageOptions }),
    ...(listQuery.q === '' && PERSISTED_QUERY_OPTIONS),
  });

  const isMatch = (record) => matchesListQuery(record, listQuery);
  const serverRecords =
    query.data?.items ?? listCachedRecords(queryClient, recordKeys.completeList).filter(isMatch);
  const changedIds = new Set(changes.map((change) => change.record.id));
  const items = [
    ...listQueuedRecords(changes).filter(isMatch),
    ...serverRecords.filter(({ id }) => !changedIds.has(id)),
  ];
  const isPartial = !query.data;

  return { ...query, data: isPartial && items.length === 0 ? undefined : { items, isPartial } };
}

export function useInstallationRecord(recordId) {
  const queryClient = useQueryClient();
  const hasRecordId = ({ id }) => id === recordId;
  const queuedRecord = listQueuedRecords(useQueueItems(recordQueue)).find(hasRecordId);
  const query = useQuery({
    queryKey: recordKeys.getDetail(recordId),
    queryFn: () => recordsService.getRecord(recordId),
    initialData: () => listCachedRecords(queryClient, recordKeys.lists).find(hasRecordId),
    enabled: !queuedRecord,
  });
  const isDeleted = query.error?.code === 'NOT_FOUND';

  return { ...query, data: queuedRecord ?? (isDeleted ? undefined : query.data) };
}

export function useQueuedRecordCounts() {
  const records = listQueuedRecords(useQueueItems(recordQueue));
  const rejectedCount = records.filter((record) => record.errorCode).length;
  return { rejectedCount, pendingCount: records.length - rejectedCount };
}

/** Each action takes effect on the phone at once, and reaches the server through the queue. */
export function useRecordActions() {
  const { id: userId, name: userName, companyId } = useCurrentUser();

  return {
    createRecord: (fields) =>
      enqueueRecordChange(userId, 'create', { ...fields, ...NO_WARRANTY, companyId, userName }),
    correctRecord: (record, fields) =>
      enqueueRecordChange(userId, 'replace', {
        ...record,
        ...fields,
        ...(fields.serial !== record.serial && NO_WARRANTY),
        companyId,
      }),
    deleteRecord: ({ id }) => enqueueRecordChange(userId, 'delete', { id }),
  };
}

async function lookUpSerial(serial, signal) {
  const result = await lookUpProduct({ code: serial }, { signal }).catch((error) => {
    if (error.code !== 'PRODUCT_NOT_FOUND') {
      throw error;
    }
  });
  // A material number finds a product too, but no serial record.
  if (!result?.serialRecord) {
    throw new ApiError({
      status: 404,
      code: 'SERIAL_NOT_FOUND',
      message: `Unknown serial ${serial}`,
    });
  }
  return result;
}

export function getRecordSerialLookupOptions(serial) {
  return {
    queryKey: recordKeys.getSerialLookup(serial),
    queryFn: ({ signal }) => lookUpSerial(serial, signal),
  };
}

export function useRecordSynchronization() {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUser().id;

  useEffect(
    () =>
      subscribeToChangeResults(async (result, userId) => {
        if (userId === currentUserId) {
          await cacheChangeResult(queryClient, result);
        }
      }),
    [currentUserId, queryClient],
  );
  useQueueSynchronization(recordQueue);
}
