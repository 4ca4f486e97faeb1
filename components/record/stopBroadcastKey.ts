import {Platform} from 'react-native';

/** The translation key of the sentence that says where this system stops a broadcast. */
export const STOP_BROADCAST_KEY =
  Platform.OS === 'android'
    ? 'record.broadcast.stopAndroid'
    : 'record.broadcast.stopIos';
