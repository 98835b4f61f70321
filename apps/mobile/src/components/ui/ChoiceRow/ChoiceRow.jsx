import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './ChoiceRow.styles';

const ICONS_BY_ROLE = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A radio button or checkbox as a row of a `ListGroup`. */
export function ChoiceRow({
  role = 'radio',
  label,
  description,
  isSelected,
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles();
  const icons = ICONS_BY_ROLE[role];

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        size={24}
        color={isSelected && !isDisabled ? 'primary' : 'muted'}
      />
      <View style={styles.texts}>
        <AppText variant={isSelected ? 'label' : 'body'} color={isDisabled ? 'muted' : 'text'}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="metadata" color="muted">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
