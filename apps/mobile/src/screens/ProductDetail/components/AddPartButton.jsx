import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Icon } from '../../../components/ui/Icon/Icon';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { usePartsList } from '../../../hooks/usePartsList';
import { useStyles } from './AddPartButton.styles';

/** Shows the quantity once the part is on the parts list. */
export function AddPartButton({ part, onAdd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const item = usePartsList().items.find(({ partNumber }) => partNumber === part.partNumber);

  return (
    <Touchable
      aria-label={t('partsList.addPart', { name: part.name })}
      onPress={() => onAdd(part)}
      style={styles.button}
    >
      <View style={[styles.circle, item && styles.filledCircle]}>
        {item ? (
          <AppText variant="pill" color="onBrand">{`${item.quantity}×`}</AppText>
        ) : (
          <Icon name="add" color="onPrimarySoft" />
        )}
      </View>
    </Touchable>
  );
}
