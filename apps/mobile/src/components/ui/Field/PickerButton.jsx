import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Field.styles';

/** A button with the style of a text input, whose `onPress` opens a picker. */
export function PickerButton({ label, valueText, icon, hasError, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = valueText || t('common.select');

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={handlePress}
      style={[styles.control, styles.pickerButton, hasError && styles.invalidControl]}
    >
      <AppText color={valueText ? 'text' : 'placeholder'} style={styles.pickerText}>
        {text}
      </AppText>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}
