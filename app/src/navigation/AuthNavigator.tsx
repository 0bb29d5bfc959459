import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { IdentityParams } from '@screens/identity/identity.params';
import { ResetPasswordScreen } from '@screens/identity/ResetPasswordScreen';
import { SignInScreen } from '@screens/identity/SignInScreen';
import { SignUpScreen } from '@screens/identity/SignUpScreen';
import { NavigationRoot, stackScreenOptions } from './NavigationRoot';

const Stack = createNativeStackNavigator<IdentityParams>();

export const authScreenPaths = { SignIn: '', SignUp: 'sign-up', ResetPassword: 'reset-password' };

export const authScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

const linkingConfig = { initialRouteName: 'SignIn', screens: authScreenPaths };

export function AuthNavigator(): ReactElement {
  return (
    <NavigationRoot linkingConfig={linkingConfig}>
      <Stack.Navigator screenOptions={stackScreenOptions}>{authScreens}</Stack.Navigator>
    </NavigationRoot>
  );
}
