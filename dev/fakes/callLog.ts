import type {CaptureSettings, RenderPlan, StillImagePlan} from '../../models';
import type {HapticEffect, LocalNotification} from '../../services/interfaces';

/** What the app asked the fakes to do. */
export type CallLog = {
  captureSettings: CaptureSettings[];
  renderPlans: RenderPlan[];
  stillImagePlans: StillImagePlan[];
  sharedPaths: string[][];
  savedPaths: string[];
  notifications: LocalNotification[];
  hapticEffects: HapticEffect[];
  systemSettingsOpenCount: number;
  isWorkActive: boolean;
};

export function createCallLog(): CallLog {
  return {
    captureSettings: [],
    renderPlans: [],
    stillImagePlans: [],
    sharedPaths: [],
    savedPaths: [],
    notifications: [],
    hapticEffects: [],
    systemSettingsOpenCount: 0,
    isWorkActive: false,
  };
}
