import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './ListRow.styles';

/**
 * A row of a `ListGroup`. `leading` replaces the icon, `trailing` replaces the chevron, `children`
 * follow the subtitle, and `action` is a button of its own beside the row.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  isSelected,
  onPress,
  children,
}) {
  const styles = useStyles();
  const hasChevron = Boolean(onPress) && !trailing && !action;
  const contentStyle = [styles.content, action && styles.contentBeforeAction];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="metadata" color="muted" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      {onPress ? (
        <Touchable aria-selected={isSelected} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}
