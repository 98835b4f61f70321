import { ListSubheader } from '@mui/material';
import { Menu } from 'react-admin';
import { RESOURCES } from '../resources';

const MENU_GROUPS = ['Operations', 'Publishing', 'Catalog', 'Administration'];
const GROUP_TITLE_STYLE = { mt: 1, ml: 1.5, lineHeight: '28px', fontSize: 12, fontWeight: 600 };

function renderGroup(menuGroup) {
  const items = RESOURCES.filter(({ options }) => options.menuGroup === menuGroup)
    .toSorted((first, second) => first.options.menuIndex - second.options.menuIndex)
    .map(({ name }) => <Menu.ResourceItem key={name} name={name} />);
  return [
    <ListSubheader key={menuGroup} disableSticky sx={GROUP_TITLE_STYLE}>
      {menuGroup}
    </ListSubheader>,
    ...items,
  ];
}

export function AppMenu() {
  return (
    <Menu>
      <Menu.DashboardItem />
      {MENU_GROUPS.flatMap(renderGroup)}
    </Menu>
  );
}
