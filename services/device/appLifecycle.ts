import {AppState} from 'react-native';
import NativeAppHost from '../../specs/NativeAppHost';
import type {AppLifecycle} from '../interfaces';

// iOS reports `inactive` under Control Center and system prompts, where work continues.
export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
  setWorkActive: isActive => NativeAppHost.setWorkActive(isActive),
  yieldToEventLoop: () => NativeAppHost.yieldToEventLoop(),
};
