import { randomUUID } from 'node:crypto';
import { formatISO, subDays } from 'date-fns';

/** Installs `serials`, and one unit without a serial for each of `materialNumbers`. */
export async function seedProject({ api }, { ageDays, serials, materialNumbers = [], ...fields }) {
  const { id: projectId } = await api.post('/projects', { ...fields, id: randomUUID() });
  const installDate = formatISO(subDays(new Date(), ageDays), { representation: 'date' });
  const units = [
    ...serials.map((serial) => ({ serial })),
    ...materialNumbers.map((materialNumber) => ({ materialNumber })),
  ];
  for (const unit of units) {
    await api.post('/installation-records', { ...unit, id: randomUUID(), projectId, installDate });
  }
  return api.get(`/projects/${projectId}`);
}
