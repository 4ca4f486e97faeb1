import type {Project} from '../../models';
import {getTranslator} from '../../translation';
import {createId} from '../storage/createId';
import {getVideoPath} from '../storage/paths';

type ProjectFields = Pick<
  Project,
  'source' | 'status' | 'language' | 'hasMic'
> &
  Partial<Project>;

/** Returns an unsaved project. Processing fills in the video's metadata. */
export function createProjectRecord(fields: ProjectFields): Project {
  const id = fields.id ?? createId();
  return {
    id,
    title: getTranslator(fields.language)('processing.defaultProjectTitle'),
    isTitleEdited: false,
    createdAt: new Date().toISOString(),
    videoPath: getVideoPath(id),
    needsRemux: false,
    videoSizeBytes: 0,
    durationMs: 0,
    width: 0,
    height: 0,
    hasAudio: false,
    restartCount: 0,
    orientationChanges: [],
    processingNotes: [],
    customTerms: [],
    stepCount: 0,
    suggestedMaskCount: 0,
    searchText: '',
    ...fields,
  };
}
