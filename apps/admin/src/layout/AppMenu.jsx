import { ListSubheader } from '@mui/material';
import { Menu } from 'react-admin';
import { LoadError } from '../components/LoadError';
import { useCurrentAdministrator, useRoleCheck } from '../hooks/useStaffRole';
import { RESOURCES } from '../resources';

const MENU_GROUPS = ['Operations', 'Publishing', 'Catalog', 'Administration'];
const GROUP_TITLE_STYLE = { mt: 1, ml: 1.5, lineHeight: '28px', fontSize: 12, fontWeight: 600 };

function renderGroup(menuGroup, resources) {
  const items = resources
    .filter(({ options }) => options.menuGroup === menuGroup)
    .toSorted((first, second) => first.options.menuIndex - second.options.menuIndex)
    .map(({ name }) => <Menu.ResourceItem key={name} name={name} />);
  if (items.length === 0) {
    return [];
  }
  return [
    <ListSubheader key={menuGroup} disableSticky sx={GROUP_TITLE_STYLE}>
      {menuGroup}
    </ListSubheader>,
    ...items,
  ];
}

export function AppMenu() {
  const administratorQuery = useCurrentAdministrator();
  const hasRole = useRoleCheck();
  const resources = RESOURCES.filter(({ options }) => hasRole(...(options.roles ?? [])));

  return (
    <Menu>
      <Menu.DashboardItem />
      {MENU_GROUPS.flatMap((menuGroup) => renderGroup(menuGroup, resources))}
      {!administratorQuery.data && <LoadError query={administratorQuery} />}
    </Menu>
  );
}
