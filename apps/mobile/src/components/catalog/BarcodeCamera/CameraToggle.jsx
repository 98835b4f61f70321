import { AppText } from '../../ui/AppText/AppText';
import { Icon } from '../../ui/Icon/Icon';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './BarcodeCamera.styles';

/** `actionLabel` tells a screen reader what a press does. */
export function CameraToggle({ icon, label, actionLabel, isOn, onChange }) {
  const styles = useStyles();
  const color = isOn ? 'brand' : 'onBrand';

  return (
    <Touchable
      aria-label={actionLabel}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, isOn && styles.activeToggle]}
    >
      <Icon name={isOn ? icon : `${icon}-outline`} color={color} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
