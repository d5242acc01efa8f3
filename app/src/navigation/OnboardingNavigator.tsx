import type { ReactElement } from 'react';
import { AppNavigationContainer } from './AppNavigationContainer';
import { CreateBusinessScreen, OnboardingJoinScreen } from './lazyScreens';
import { onboardingLinkingConfig } from './linking';
import { renderScreenLayout } from './ScreenLayout';
import { Stack, stackScreenOptions } from './stack';

/** The screens of an account that has no business. */
export function OnboardingNavigator({ initialPath }: { initialPath?: string }): ReactElement {
  return (
    <AppNavigationContainer linkingConfig={onboardingLinkingConfig} initialPath={initialPath}>
      <Stack.Navigator screenOptions={stackScreenOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen
          name="CreateBusiness"
          component={CreateBusinessScreen}
          options={{ title: 'Create Business' }}
        />
        <Stack.Screen name="Join" component={OnboardingJoinScreen} options={{ title: 'Join' }} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
