import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RouteName, RouteParams } from '@/services/navigation/routes';

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
