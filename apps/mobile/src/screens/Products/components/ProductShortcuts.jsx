import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { PartsListShortcut } from './PartsListShortcut';

const SHORTCUTS = [
  { routeName: 'ProjectList', icon: 'briefcase-outline', titleKey: 'projects.title' },
  { routeName: 'OfflineLibrary', icon: 'download-outline', titleKey: 'search.offlineLibrary' },
  { routeName: 'ScanHistory', icon: 'time-outline', titleKey: 'search.scanHistory' },
];

export function ProductShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      <PartsListShortcut />
      {SHORTCUTS.map(({ routeName, icon, titleKey }) => (
        <ListRow
          key={routeName}
          icon={icon}
          title={t(titleKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListGroup>
  );
}
