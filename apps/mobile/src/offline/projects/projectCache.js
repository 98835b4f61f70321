export const COMPLETE_LIST_QUERY = { q: '', filter: 'all' };

export const projectKeys = {
  all: ['projects'],
  lists: ['projects', 'list'],
  details: ['projects', 'detail'],
  getList: (listQuery) => ['projects', 'list', listQuery],
  getDetail: (projectId) => ['projects', 'detail', projectId],
};

const EMPTY_LIST = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function mapPages(list, updateItems) {
  const pages = list.pages.map((page, index) => ({
    ...page,
    items: updateItems(page.items, index),
  }));
  return { ...list, pages };
}

function listProjects(list) {
  return list?.pages.flatMap((page) => page.items) ?? [];
}

export function findListedProject(queryClient, projectId) {
  return queryClient
    .getQueriesData({ queryKey: projectKeys.lists })
    .flatMap(([, list]) => listProjects(list))
    .find(({ id }) => id === projectId);
}

function updateListedProjects(queryClient, updateItems) {
  queryClient.setQueriesData(
    { queryKey: projectKeys.lists },
    (list) => list && mapPages(list, updateItems),
  );
}

/** The complete list is the one that the phone stores, so `project` then opens offline too. */
export function saveListedProject(queryClient, project) {
  updateListedProjects(queryClient, (items) =>
    items.map((item) => (item.id === project.id ? project : item)),
  );
  queryClient.setQueryData(projectKeys.getList(COMPLETE_LIST_QUERY), (list = EMPTY_LIST) =>
    listProjects(list).some(({ id }) => id === project.id)
      ? list
      : mapPages(list, (items, pageIndex) => (pageIndex === 0 ? [project, ...items] : items)),
  );
}

export function removeListedProject(queryClient, projectId) {
  updateListedProjects(queryClient, (items) => items.filter(({ id }) => id !== projectId));
}

/** Without `record`, removes `recordId`. */
function saveRecord(queryClient, recordId, record) {
  function updateProject(project) {
    const records = project.records.flatMap((item) =>
      item.id === recordId ? (record ?? []) : item,
    );
    const isMissing = record?.projectId === project.id && !records.includes(record);
    return { ...project, records: isMissing ? [...records, record] : records };
  }

  updateListedProjects(queryClient, (items) => items.map(updateProject));
  queryClient.setQueriesData(
    { queryKey: projectKeys.details },
    (project) => project && updateProject(project),
  );
}

/** Keeps an accepted change on screen, even if the connection ends before the next refetch. */
export async function cacheChangeResult(
  queryClient,
  { type, projectId, recordId },
  { response, errorCode },
) {
  const filters = { queryKey: projectKeys.all };
  const isKnownResult = Boolean(response) || (type.startsWith('delete') && !errorCode);
  const needsRefetch = !isKnownResult || queryClient.isFetching(filters) > 0;
  await queryClient.cancelQueries(filters);

  if (isKnownResult && recordId) {
    saveRecord(queryClient, recordId, response);
  } else if (response) {
    saveListedProject(queryClient, response);
    queryClient.setQueriesData({ queryKey: projectKeys.getDetail(projectId) }, response);
  } else if (isKnownResult) {
    removeListedProject(queryClient, projectId);
  }
  if (needsRefetch) {
    queryClient.invalidateQueries(filters);
  }
}
