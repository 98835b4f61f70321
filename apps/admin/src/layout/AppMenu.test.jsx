import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';
import { renderPage } from '../../test/renderPage';
import { RESOURCES } from '../resources';
import { AppMenu } from './AppMenu';

const COMMON_LABELS = ['Dashboard', 'Trainings'];
const SERVICE_LABELS = [
  'Tickets',
  'Customer requests',
  'Certifications',
  'Redemptions',
  'Warranty extensions',
  'Projects',
  'Installation records',
  'Companies',
];
const EDITOR_LABELS = [
  'News',
  'Safety notices',
  'Quizzes',
  'Surveys',
  'Rewards',
  'Product lines',
  'Products',
  'Spare parts',
  'Serial numbers',
  'Import',
  'File upload',
  'Imported files',
  'Synonyms',
];
const ADMINISTRATION_LABELS = [
  'Program settings',
  'Status thresholds',
  'Administrators',
  'Data erasure',
  'Failed mail',
  'Audit log',
];

it.each([
  ['service', SERVICE_LABELS],
  ['editor', EDITOR_LABELS],
  ['administrator', [...SERVICE_LABELS, ...EDITOR_LABELS, ...ADMINISTRATION_LABELS]],
])('lists exactly the pages of the role %s', async (role, expectedLabels) => {
  renderPage([...RESOURCES, { name: 'menu', list: AppMenu }], '/menu', {
    'GET /administrators/me': { id: 'current', name: 'Ada Admin', role },
  });

  await screen.findByText('Trainings');

  const labels = screen.getAllByRole('menuitem').map(({ textContent }) => textContent);
  expect(labels.toSorted()).toEqual([...COMMON_LABELS, ...expectedLabels].toSorted());
});
