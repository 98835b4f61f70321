import { ActivityIndicator } from 'react-native';
import { useColors } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Button.styles';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'onPrimarySoft',
  danger: 'onBrand',
  inverse: 'brand',
  text: 'primary',
  dangerText: 'danger',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = isDisabled ? 'muted' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} color={labelColor} />
      )}
      <AppText variant="cardTitle" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
