import {Platform} from 'react-native';

/** The margin beside the filmstrip. It holds a range handle, clear of the system's edge gestures. */
export const TIMELINE_INSET_PT = Platform.OS === 'android' ? 44 : 24;

export const HANDLE_TARGET_SIZE_PT = 44;

export const FILMSTRIP_HEIGHT_PT = 36;

export const FILMSTRIP_TOP_PT =
  (HANDLE_TARGET_SIZE_PT - FILMSTRIP_HEIGHT_PT) / 2;
