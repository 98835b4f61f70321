import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { CountBadge } from '../../../components/ui/CountBadge/CountBadge';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { usePartsList } from '../../../hooks/usePartsList';
import { useQueuedChangeCounts } from '../../../hooks/useProjects';
import { useStyles } from './ProductShortcuts.styles';

/** `countKey` is the translation that describes `count` to a screen reader. */
function Shortcut({ routeName, icon, titleKey, count, countKey, badgeColor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={count > 0 ? `${t(titleKey)}, ${t(countKey, { count })}` : t(titleKey)}
      onPress={() => navigation.navigate(routeName)}
      style={styles.shortcut}
    >
      <View>
        <IconTile icon={icon} size={52} />
        <CountBadge count={count} color={badgeColor} />
      </View>
      <AppText variant="pill" align="center" maxFontSizeMultiplier={1.3}>
        {t(titleKey)}
      </AppText>
    </Touchable>
  );
}

export function ProductShortcuts() {
  const styles = useStyles();
  const { rejectedCount } = useQueuedChangeCounts();
  const partCount = usePartsList().items.length;

  return (
    <View style={styles.row}>
      <Shortcut
        routeName="ProjectList"
        icon="briefcase-outline"
        titleKey="projects.title"
        count={rejectedCount}
        countKey="projects.rejectedCount"
      />
      <Shortcut
        routeName="PartsList"
        icon="list-outline"
        titleKey="partsList.title"
        count={partCount}
        countKey="partsList.itemCount"
        badgeColor="brand"
      />
      <Shortcut routeName="OfflineLibrary" icon="download-outline" titleKey="library.title" />
      <Shortcut routeName="ScanHistory" icon="time-outline" titleKey="scanHistory.title" />
    </View>
  );
}
