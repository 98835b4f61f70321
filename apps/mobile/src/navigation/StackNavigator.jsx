import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { typography, useColors, useIsDarkMode } from '../theme';

const Stack = createNativeStackNavigator();

/** `routes` are `{name, component, titleKey, options}`. One without `titleKey` has no header. */
export function StackNavigator({ routes, initialState, onStateChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useIsDarkMode(),
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };
  const screenOptions = {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerBackTitle: t('common.back'),
    headerTitleStyle: {
      fontSize: typography.header.fontSize,
      fontWeight: typography.header.fontWeight,
    },
  };

  return (
    <NavigationContainer theme={theme} initialState={initialState} onStateChange={onStateChange}>
      <Stack.Navigator screenOptions={screenOptions}>
        {routes.map(({ name, component, titleKey, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ headerShown: Boolean(titleKey), title: titleKey && t(titleKey), ...options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
