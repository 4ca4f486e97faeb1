import type {NavigationContainerRef} from '@react-navigation/native';
import {findKey} from 'es-toolkit';
import {useEffect} from 'react';
import type {NotificationTarget} from '../../services/interfaces';
import {useServices} from '../generic';
import type {RootStackParamList} from '../routes';

type RootNavigationRef = NavigationContainerRef<RootStackParamList>;

const ROUTE_NAMES_BY_SCREEN = {
  projectDetail: 'ProjectDetail',
  export: 'Export',
} as const;

function getVisibleTarget(
  navigation: RootNavigationRef,
): NotificationTarget | undefined {
  const route = navigation.getCurrentRoute();
  const screen = findKey(ROUTE_NAMES_BY_SCREEN, name => name === route?.name);
  const {projectId}: {projectId?: string} = Object(route?.params);
  return screen && projectId ? {screen, projectId} : undefined;
}

/** Opens the screen of a pressed notification, and reports the visible screen so that it gets none. */
export function useNotificationRouting(
  navigation: RootNavigationRef,
  isReady: boolean,
): void {
  const {platform, notifications} = useServices();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const unsubscribeFromState = navigation.addListener('state', () =>
      notifications.setVisibleTarget(getVisibleTarget(navigation)),
    );
    const unsubscribeFromPress = platform.notifier.subscribeToPress(
      ({screen, projectId}) => {
        // Project Detail always lies below Export, so that Back stays within the project.
        navigation.navigate('ProjectDetail', {projectId}, {pop: true});
        if (screen === 'export') {
          navigation.navigate('Export', {projectId});
        }
      },
    );
    return () => {
      unsubscribeFromState();
      unsubscribeFromPress();
      notifications.setVisibleTarget(undefined);
    };
  }, [navigation, isReady, platform, notifications]);
}
