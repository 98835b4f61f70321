import { httpClient } from './httpClient';

export function getRecordPath(resource, id) {
  return `/${resource}/${encodeURIComponent(id)}`;
}

async function getList(resource, { pagination, sort, filter }) {
  const { items, totalCount } = await httpClient.get(`/${resource}`, {
    params: { ...pagination, sort: sort?.field, order: sort?.order, ...filter },
  });
  return { data: items, total: totalCount };
}

/** Maps the resource `name` to the routes below `/admin/<name>`. */
export const dataProvider = {
  getList,
  getManyReference: (resource, { target, id, filter, ...params }) =>
    getList(resource, { ...params, filter: { ...filter, [target]: id } }),
  getOne: async (resource, { id }) => ({ data: await httpClient.get(getRecordPath(resource, id)) }),
  getMany: async (resource, { ids }) => ({
    data: await Promise.all(ids.map((id) => httpClient.get(getRecordPath(resource, id)))),
  }),
  create: async (resource, { data }) => ({ data: await httpClient.post(`/${resource}`, data) }),
  update: async (resource, { id, data }) => ({
    data: await httpClient.patch(getRecordPath(resource, id), data),
  }),
  async delete(resource, { id }) {
    await httpClient.delete(getRecordPath(resource, id));
    return { data: { id } };
  },
};
