import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { Icon } from '../../components/ui/Icon/Icon';
import { Touchable } from '../../components/ui/Touchable/Touchable';
import { useStyles } from './TabBar.styles';

function TabButton({ options, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'muted';
  const emphasisColor = isSelected ? 'onBrand' : 'text';

  return (
    <Touchable
      role="tab"
      aria-label={options.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.icon,
          options.isEmphasized && styles.emphasizedIcon,
          options.isEmphasized && isSelected && styles.selectedIcon,
        ]}
      >
        <Icon
          name={isSelected ? options.icon : `${options.icon}-outline`}
          size={24}
          color={options.isEmphasized ? emphasisColor : color}
        />
      </View>
      <AppText variant="pill" color={color} numberOfLines={1} allowFontScaling={false}>
        {options.title}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}
