import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Calls `onBack` in place of going back, while `guarded`. A screen that means
 * to leave uses `pop`, which is not guarded.
 */
export function useBackGuard(guarded: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (guarded && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          onBack();
        }
      }),
    [guarded, navigation, onBack],
  );
}
