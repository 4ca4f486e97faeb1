import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {RootNavigation, TabParamList} from '../../routes';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

/** Returns a function that pops the calling route. It does nothing once the route has lost focus, as on a second tap. */
export function useCloseScreen(): () => void {
  const navigation = useRootNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

/** Returns a function that closes every stacked screen and shows a tab. */
export function useOpenTab(): (screen: keyof TabParamList) => void {
  const navigation = useRootNavigation();
  return useCallback(
    screen => navigation.navigate('Tabs', {screen}, {pop: true}),
    [navigation],
  );
}
