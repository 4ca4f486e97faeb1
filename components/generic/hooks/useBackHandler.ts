import {useEffect, useLayoutEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack`. The handler enabled last wins. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const onBackRef = useRef(onBack);

  useLayoutEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
