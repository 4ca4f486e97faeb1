import {useRootNavigation} from '../generic';

/** Returns a function that pops the calling route. It does nothing once the route has lost focus, as on a second tap. */
export function useCloseScreen(): () => void {
  const navigation = useRootNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
