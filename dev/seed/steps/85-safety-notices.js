import { endOfMonth, formatISO, parseISO, startOfMonth } from 'date-fns';
import { createSerial } from '../catalog/identifiers.js';
import { SERIALS } from '../catalog/serials.js';
import { seedProject } from '../seedProject.js';

const MATERIAL_NUMBER = '44020100';

/** The published notice covers `first`, `last` and `undated`. `last` is also a sample serial. */
export const NOTICE_SERIALS = {
  first: createSerial(MATERIAL_NUMBER, 8),
  last: createSerial(MATERIAL_NUMBER, 9),
  undated: createSerial(MATERIAL_NUMBER, 11),
};

function formatIsoDate(date) {
  return formatISO(date, { representation: 'date' });
}

function getProductionDate(serial) {
  return parseISO(SERIALS.find((record) => record.serial === serial).productionDate);
}

const NOTICES = [
  {
    materialNumber: '43010200',
    title: 'Spray face can come loose',
    description: 'The spray face may detach at a water pressure above 5 bar.',
    instructions: 'Do not install this hand shower until our tests are complete.',
    isPublished: true,
    withdrawalReason: 'Our tests found no defect. The reported units were damaged in transport.',
  },
  {
    materialNumber: MATERIAL_NUMBER,
    title: 'Risk of scalding',
    description: 'The 38 °C safety stop can slip, so the water can get hotter than the setting.',
    instructions:
      'Ask the customer not to use the thermostat. Replace the thermostatic cartridge (920660), which we supply free of charge.',
    producedFrom: formatIsoDate(startOfMonth(getProductionDate(NOTICE_SERIALS.first))),
    producedUntil: formatIsoDate(endOfMonth(getProductionDate(NOTICE_SERIALS.last))),
    isPublished: true,
  },
  {
    materialNumber: '47020600',
    title: 'Washbasin can crack at the wall fixing',
    description: 'Overtightened fixing nuts can cause hairline cracks with sharp edges.',
    instructions: 'Inspect both fixing holes. Tighten the nuts to no more than 10 Nm.',
  },
];

function recordInstallation(account, serial, ageDays, consumerName, address) {
  return seedProject(account, { consumerName, address, ageDays, serials: [serial] });
}

export async function seedStep(backend, { administrator: { api }, employee, goldOwner }) {
  await api.post('/admin/serials', {
    serial: NOTICE_SERIALS.undated,
    materialNumber: MATERIAL_NUMBER,
  });
  await recordInstallation(
    employee,
    NOTICE_SERIALS.first,
    140,
    'Petra Lorenz',
    'Erlenstraße 9, 12167 Berlin',
  );
  await recordInstallation(
    goldOwner,
    NOTICE_SERIALS.last,
    95,
    'Walter Neumann',
    'Feldweg 21, 13127 Berlin',
  );
  await recordInstallation(
    goldOwner,
    NOTICE_SERIALS.undated,
    145,
    'Pension Seeblick',
    'Uferweg 2, 12587 Berlin',
  );
  // Lists start with the latest change, and these are the last sample projects to be created.
  await backend.queryRows(`
    WITH records AS (
      UPDATE installation_records SET created_at = created_at - (current_date - install_date) * interval '1 day'
      RETURNING project_id, created_at
    )
    UPDATE projects SET (created_at, updated_at) = (
      SELECT min(created_at), max(created_at) FROM records WHERE project_id = projects.id
    )
    WHERE id IN (SELECT project_id FROM records)`);

  for (const { isPublished, withdrawalReason, ...fields } of NOTICES) {
    const { id } = await api.post('/admin/safety-notices', fields);
    if (isPublished) {
      await api.post(`/admin/safety-notices/${id}/publish`);
    }
    if (withdrawalReason) {
      await api.post(`/admin/safety-notices/${id}/withdraw`, { reason: withdrawalReason });
    }
  }
}
