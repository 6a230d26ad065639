import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Routes } from '@/src/types/routes';

export function useNav(): NativeStackNavigationProp<Routes> {
    return useNavigation<NativeStackNavigationProp<Routes>>();
}

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
    return useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
}
