import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { useStyles } from './Shortcuts.styles';

const SHORTCUTS = [
  { key: 'spareParts', icon: 'construct-outline', routeName: 'Products' },
  { key: 'library', icon: 'download-outline', routeName: 'OfflineLibrary' },
  { key: 'quizzes', icon: 'bulb-outline', routeName: 'QuizList' },
  { key: 'service', icon: 'chatbubbles-outline', routeName: 'ContactService' },
];

export function Shortcuts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ key, icon, routeName }) => (
        <Touchable key={key} onPress={() => navigation.navigate(routeName)} style={styles.shortcut}>
          <IconTile icon={icon} size={52} />
          <AppText variant="pill">{t(`home.shortcuts.${key}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}
