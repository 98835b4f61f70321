import { RegistrationScreen } from '../screens/Registration/RegistrationScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignInCodeScreen } from '../screens/SignInCode/SignInCodeScreen';
import { StackNavigator } from './StackNavigator';

const ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen, titleKey: 'signInCode.title' },
  { name: 'Registration', component: RegistrationScreen, titleKey: 'register.title' },
];

export function SignedOutNavigator() {
  return <StackNavigator routes={ROUTES} />;
}
