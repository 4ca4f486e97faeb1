export type HapticEffect = 'recordStart' | 'recordStop' | 'selection';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
