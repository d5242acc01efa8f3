import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { RootStackParamList } from './types';

export const Stack = createStackNavigator<RootStackParamList>();

export const stackScreenOptions: StackNavigationOptions = {
  headerShown: false,
  // Makes each screen scroll by itself, so that a list keeps its offset after Back.
  cardStyle: { flex: 1 },
};
