import { createNavigationContainerRef } from '@react-navigation/native';

/** The mounted `AppNavigationContainer`, for components that render outside it. */
export const navigationRef = createNavigationContainerRef();
