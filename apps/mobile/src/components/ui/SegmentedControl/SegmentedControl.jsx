import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './SegmentedControl.styles';

/** `options` are `{value, label, icon}`. With the optional icons, four fit on a small phone. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              option.icon && styles.iconSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.icon && <Icon name={option.icon} color={isSelected ? 'primary' : 'muted'} />}
            <AppText
              variant={option.icon ? 'pill' : 'label'}
              color={isSelected ? 'text' : 'muted'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
