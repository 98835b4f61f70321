import { createFormData } from '../../dev/stack/apiClient.js';

/** Imports `lines`, the first of which is the header, as a CSV file of `kind`. */
export function importCsv(backend, kind, lines) {
  const file = new File([lines.join('\n')], `${kind}.csv`, { type: 'text/csv' });
  return backend.administrator.api.post(`/admin/imports/${kind}`, createFormData({ file }));
}
