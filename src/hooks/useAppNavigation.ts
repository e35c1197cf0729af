import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RouteParams } from '@/services/navigation/routes';

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
