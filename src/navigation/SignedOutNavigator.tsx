import type { ReactElement } from 'react';

import { PasswordResetScreen } from '@/screens/PasswordResetScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { SignUpScreen } from '@/screens/SignUpScreen';
import { TermsScreen } from '@/screens/TermsScreen';

import { Stack } from './Stack';
import { useScreenOptions } from './useScreenOptions';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
