import type {ProcessingNote, Project} from '../../models';
import type {ProcessingStage} from '../../services/processing/progress';

const STAGES_BY_NOTE: Record<ProcessingNote, ProcessingStage> = {
  noNarration: 'transcription',
  noSpeech: 'transcription',
  transcriptionUnsupported: 'transcription',
  noInteractions: 'interactions',
};

/** Returns the note that explains why `stage` has no result. */
export function findStageNote(
  project: Project,
  stage: ProcessingStage,
): ProcessingNote | undefined {
  return project.processingNotes.find(note => STAGES_BY_NOTE[note] === stage);
}
