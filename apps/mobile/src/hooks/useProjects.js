import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { ApiError } from '../api/ApiError';
import {
  cacheChangeResult,
  COMPLETE_LIST_QUERY,
  findListedProject,
  projectKeys,
  removeListedProject,
  saveListedProject,
} from '../offline/projects/projectCache';
import { projectQueue, subscribeToChangeResults } from '../offline/projects/projectQueue';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as projectsService from '../services/projects.service';
import { applyProjectChanges, isObsoleteChange } from '../utils/projectChanges';
import { matchesListQuery, sortByLatestChange, sortByOwnActivity } from '../utils/projects';
import { useQueueItems, useQueueSynchronization } from './useOfflineQueue';
import { usePagedQuery } from './usePagedQuery';

// The first page is loaded in the background, and is what the team's phones have offline.
const PAGE_SIZE = 50;
// Version 1.0 stored its record list under this key, with the consumers in it.
const OBSOLETE_QUERY_KEY = ['installationRecords'];

function synchronizeQueue() {
  return projectQueue.synchronizeItems();
}

/** @param {object} [queryOptions] */
function useServerProjects(listQuery, queryOptions) {
  const queryClient = useQueryClient();

  return usePagedQuery({
    queryKey: projectKeys.getList(listQuery),
    fetchPage(pageOptions) {
      queryClient.removeQueries({ queryKey: OBSOLETE_QUERY_KEY });
      return projectsService.listProjects({ ...listQuery, ...pageOptions, limit: PAGE_SIZE });
    },
    ...(listQuery.q === '' && listQuery.filter === 'all' && PERSISTED_QUERY_OPTIONS),
    ...queryOptions,
  });
}

/** Returns `projects` with the queued changes, and with the projects that only those contain. */
function useChangedProjects(projects) {
  const user = useCurrentUser();
  const changes = useQueueItems(projectQueue);
  return useMemo(
    () => applyProjectChanges(projects ?? [], changes, user),
    [projects, changes, user],
  );
}

/** Returns the projects on the phone, without a request. */
export function useStoredProjects() {
  return useChangedProjects(useServerProjects(COMPLETE_LIST_QUERY, { enabled: false }).data?.items);
}

/** Returns the stored projects that have a consumer, starting with the user's latest. */
export function useRecentProjects() {
  const projects = useStoredProjects().filter((project) => project.consumerName);
  return sortByOwnActivity(projects, useCurrentUser().id);
}

/**
 * `listQuery` is `{q, filter}`. Until the server has answered it, `data` has `isPartial` and the
 * matches among the projects on the phone.
 */
export function useProjects(listQuery) {
  const query = useServerProjects(listQuery);
  const storedProjects = useStoredProjects();
  const answeredProjects = useChangedProjects(query.data?.items);
  const changedIds = new Set(useQueueItems(projectQueue).map((change) => change.projectId));
  const answeredIds = new Set(query.data?.items.map((project) => project.id));
  const isPartial = !query.data;

  const items = sortByLatestChange([
    ...answeredProjects.filter(({ id }) => answeredIds.has(id)),
    ...storedProjects.filter(
      (project) =>
        !answeredIds.has(project.id) &&
        (isPartial || changedIds.has(project.id)) &&
        matchesListQuery(project, listQuery),
    ),
  ]);
  const isUnknown =
    isPartial && items.length === 0 && (storedProjects.length === 0 || !query.error);
  return { ...query, data: isUnknown ? undefined : { items, isPartial } };
}

/** Starts from the phone's copy. Does nothing without a `projectId`. */
export function useProject(projectId) {
  const queryClient = useQueryClient();
  const isUnsent = useQueueItems(projectQueue).some(
    (change) =>
      change.type === 'createProject' &&
      change.projectId === projectId &&
      !isObsoleteChange(change),
  );

  async function loadProject({ signal }) {
    try {
      const project = await projectsService.getProject(projectId, signal);
      saveListedProject(queryClient, project);
      return project;
    } catch (error) {
      // Otherwise `initialData` would restore a deleted project.
      if (error.code === 'NOT_FOUND') {
        removeListedProject(queryClient, projectId);
      }
      throw error;
    }
  }

  const query = useQuery({
    queryKey: projectKeys.getDetail(projectId),
    queryFn: loadProject,
    initialData: () => findListedProject(queryClient, projectId),
    enabled: Boolean(projectId) && !isUnsent,
    gcTime: 0,
  });
  const projects = useChangedProjects(useMemo(() => query.data && [query.data], [query.data]));

  return {
    ...query,
    data: projects.find(({ id }) => id === projectId),
    refetch: isUnsent ? synchronizeQueue : query.refetch,
  };
}

/** `data` is `{project, record}`. A notification names only the record, so `projectId` is optional. */
export function useProjectRecord({ recordId, projectId }) {
  const hasRecordId = ({ id }) => id === recordId;
  const storedProject = useStoredProjects().find(({ records }) => records.some(hasRecordId));
  const knownProjectId = projectId ?? storedProject?.id;
  const recordQuery = useQuery({
    queryKey: ['installationRecord', recordId],
    queryFn: () => projectsService.getRecord(recordId),
    enabled: !knownProjectId,
    gcTime: 0,
  });
  const projectQuery = useProject(knownProjectId ?? recordQuery.data?.projectId);
  const project = projectQuery.data;
  const record = project?.records.find(hasRecordId);

  if (!knownProjectId && !recordQuery.data) {
    return recordQuery;
  }
  if (project && !record && !projectQuery.error) {
    const error = new ApiError({
      status: 404,
      code: 'NOT_FOUND',
      message: `Unknown recordId ${recordId}`,
    });
    return { ...projectQuery, data: undefined, error };
  }
  return { ...projectQuery, data: record && { project, record } };
}

/** Counts projects and records, however many changes each has. */
export function useQueuedChangeCounts() {
  const changes = useQueueItems(projectQueue);
  const countSubjects = (items) =>
    new Set(items.map((item) => `${item.projectId}/${item.recordId}`)).size;
  const rejectedCount = countSubjects(changes.filter((change) => change.errorCode));
  return { rejectedCount, pendingCount: countSubjects(changes) - rejectedCount };
}

/** Returns the changes that can no longer be applied, as one array per project. */
export function useObsoleteChanges() {
  const changes = useQueueItems(projectQueue).filter(isObsoleteChange);
  return Array.from(new Set(changes.map((change) => change.projectId)), (projectId) =>
    changes.filter((change) => change.projectId === projectId),
  );
}

export function useProjectSynchronization() {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUser().id;

  useEffect(
    () =>
      subscribeToChangeResults(async (change, result, userId) => {
        if (userId === currentUserId) {
          await cacheChangeResult(queryClient, change, result);
        }
      }),
    [currentUserId, queryClient],
  );
  useQueueSynchronization(projectQueue);
  useServerProjects(COMPLETE_LIST_QUERY);
}
