import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Icon } from '../../ui/Icon/Icon';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './PartsListConfirmation.styles';

/** Shows the `confirmation` of `usePartAddition`, and opens the parts list. */
export function PartsListConfirmation({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Touchable
      accessibilityHint={t('partsList.open')}
      onPress={() => navigation.navigate('PartsList', undefined, { pop: true })}
      style={styles.container}
    >
      <Icon name="checkmark-circle" color="success" />
      <View style={styles.texts}>
        <AppText variant="label" color="success">
          {title}
        </AppText>
        <AppText variant="metadata" color="success" numberOfLines={3}>
          {message}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="success" />
    </Touchable>
  );
}
