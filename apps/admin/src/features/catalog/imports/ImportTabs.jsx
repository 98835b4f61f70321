import { Tab, Tabs } from '@mui/material';
import { LinkBase } from 'react-admin';
import { IMPORT_KINDS } from './importKinds';

const TABS = [
  ...IMPORT_KINDS.map(({ id, name }) => ({ id, name, path: `/imports?kind=${id}` })),
  { id: 'history', name: 'History', path: '/import-runs' },
  { id: 'mappings', name: 'Mappings', path: '/import-mappings' },
  { id: 'keys', name: 'Import keys', path: '/import-keys' },
];

export function ImportTabs({ value }) {
  return (
    <Tabs value={value} variant="scrollable" aria-label="What to import" sx={{ mb: 2 }}>
      {TABS.map(({ id, name, path }) => (
        <Tab key={id} value={id} label={name} component={LinkBase} to={path} />
      ))}
    </Tabs>
  );
}
