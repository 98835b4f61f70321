import { isInstallDateGrantable } from './installDate';
import { matchSafetyNotice } from './matchSafetyNotice';
import { normalizeIdentifier } from './normalizeIdentifier';
import { formatProductName } from './productNames';
import { summarizeProduct } from './summarizeProduct';

/** Returns the fields of a record that describe a scanned unit. `product` is unknown offline. */
export function createUnit({ product, serialRecord, serial }) {
  const productionDate = serialRecord?.productionDate ?? null;
  return {
    serial: serialRecord?.serial ?? (serial ? normalizeIdentifier(serial) : null),
    product: product ? summarizeProduct(product) : null,
    productionDate,
    safetyNotices: (product?.safetyNotices ?? []).filter(
      (notice) => matchSafetyNotice(notice, productionDate) !== 'unaffected',
    ),
  };
}

/** Returns the parameters of Product detail for a record or a warranty extension. */
export function createProductParams({
  product: { materialNumber },
  serial,
  productionDate,
  projectId,
}) {
  return {
    materialNumber,
    serialRecord: serial ? { serial, materialNumber, productionDate } : null,
    projectId,
  };
}

export function listExtendableRecords({ consumerName, records }) {
  return records.filter(
    ({ serial, isExtended, installDate, errorCode }) =>
      consumerName && serial && !isExtended && !errorCode && isInstallDateGrantable(installDate),
  );
}

export function getEarliestInstallDate(records) {
  return records.map((record) => record.installDate).sort()[0];
}

/** Returns a project that has `serial` in another record than `id`. */
export function findProjectWithSerial(projects, { id, serial }) {
  return projects.find(({ records }) =>
    records.some((record) => serial && record.serial === serial && record.id !== id),
  );
}

/** @returns {import('../api/schema').components['schemas']['Project'][]} */
function sortNewestFirst(projects, getTime) {
  return [...projects].sort((first, second) => getTime(second) - getTime(first));
}

export function sortByLatestChange(projects) {
  return sortNewestFirst(projects, (project) => Date.parse(project.updatedAt));
}

/** Starts with the project that `userId` created or added to last, and ends with the colleagues'. */
export function sortByOwnActivity(projects, userId) {
  return sortNewestFirst(sortByLatestChange(projects), (project) => {
    const ownItems = [project, ...project.records].filter((item) => item.userId === userId);
    return Math.max(0, ...ownItems.map((item) => Date.parse(item.createdAt)));
  });
}

/** Makes `Müller`, `Mueller` and `Muller` equal. */
function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

/** The server's search and filter, for the projects on the phone. */
export function matchesListQuery(project, { q, filter }) {
  const { consumerName, consumerEmail, address, note, records } = project;
  const products = records.flatMap((record) => record.product ?? []);
  const texts = [consumerName, consumerEmail, address, note, ...products.map(formatProductName)];
  const keys = [
    ...records.map((record) => record.serial),
    ...products.map((product) => normalizeIdentifier(product.materialNumber)),
  ];

  function matchesWord(word) {
    const wordKey = normalizeIdentifier(word);
    return (
      foldText(texts.join(' ')).includes(foldText(word)) ||
      (wordKey !== '' && keys.join(' ').includes(wordKey))
    );
  }

  const words = q.match(/[^\s,]+/g) ?? [];
  return (
    words.every(matchesWord) && (filter === 'all' || listExtendableRecords(project).length > 0)
  );
}
