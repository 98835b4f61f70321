import { FEATURE_ROUTES } from './routes';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const ROUTES = [{ name: 'Tabs', component: TabNavigator }, ...FEATURE_ROUTES];

export function SignedInNavigator({ initialState, onStateChange }) {
  return (
    <StackNavigator routes={ROUTES} initialState={initialState} onStateChange={onStateChange} />
  );
}
