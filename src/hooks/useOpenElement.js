import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ROUTES } from '../../constants/routes';

/** Returns a stable `openElement(z)` that shows Element Detail. */
export function useOpenElement() {
  const navigation = useNavigation();
  return useCallback((z) => navigation.navigate(ROUTES.elementDetail, { z }), [navigation]);
}
