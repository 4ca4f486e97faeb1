import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticEffect, Haptics} from '../interfaces';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  recordStart: HapticFeedbackTypes.impactMedium,
  recordStop: HapticFeedbackTypes.notificationSuccess,
  selection: HapticFeedbackTypes.selection,
};

export const haptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
