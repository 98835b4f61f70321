import { productRoutes } from './routes/productRoutes';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const ROUTES = [{ name: 'Tabs', component: TabNavigator }, ...productRoutes];

export function SignedInNavigator({ initialState, onStateChange }) {
  return (
    <StackNavigator routes={ROUTES} initialState={initialState} onStateChange={onStateChange} />
  );
}
