import { createStackNavigator } from '@react-navigation/stack';

import type { RootStackParamList } from '@/types/navigation';

export const Stack = createStackNavigator<RootStackParamList>();
