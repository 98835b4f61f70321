import { View } from 'react-native';
import { useStyles } from './ProgressBar.styles';

/** `fraction` is between 0 and 1. */
export function ProgressBar({ fraction, label, isOnBrand = false, trackStyle, fillStyle }) {
  const styles = useStyles();
  const percentage = Math.floor(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isOnBrand && styles.trackOnBrand, trackStyle]}
    >
      <View
        style={[
          styles.fill,
          isOnBrand && styles.fillOnBrand,
          fillStyle,
          { width: `${percentage}%` },
        ]}
      />
    </View>
  );
}
