import {sum} from 'es-toolkit';

export const PROCESSING_STAGES = [
  'transcription',
  'interactions',
  'sensitiveText',
  'steps',
] as const;

export type ProcessingStage = (typeof PROCESSING_STAGES)[number];

export type ProcessingProgress = {
  stage: ProcessingStage;
  /** 0–1 within `stage`. */
  stageFraction: number;
  /** 0–1 over all stages. */
  totalFraction: number;
  startedAtMs: number;
};

/** Each stage's approximate share of the processing time. */
const STAGE_WEIGHTS: Record<ProcessingStage, number> = {
  transcription: 0.1,
  interactions: 0.3,
  sensitiveText: 0.5,
  steps: 0.1,
};

export function getTotalFraction(
  stage: ProcessingStage,
  stageFraction: number,
): number {
  const completedStages = PROCESSING_STAGES.slice(
    0,
    PROCESSING_STAGES.indexOf(stage),
  );
  return (
    sum(completedStages.map(completedStage => STAGE_WEIGHTS[completedStage])) +
    STAGE_WEIGHTS[stage] * stageFraction
  );
}
