import type {ProcessingNote} from '../../models';
import type {ProgressListener} from '../interfaces';
import type {ProjectJob} from '../jobs/projectJob';
import {findSensitiveText} from '../privacy/detection';
import {redactSegmentTexts} from '../privacy/redaction/redactSegments';
import {createId} from '../storage/createId';

/** Stores the transcript. Returns the note that explains an empty one. */
export async function transcribeNarration(
  {platform, storage, project, videoPath, signal, yieldIfDue}: ProjectJob,
  onProgress: ProgressListener,
): Promise<ProcessingNote | undefined> {
  if (!project.hasMic || !project.hasAudio) {
    return 'noNarration';
  }
  const transcript = await platform.transcriber.transcribeVideo(
    videoPath,
    project.language,
    {signal, onProgress},
  );
  if (transcript === 'unsupported') {
    const hasEarlierTranscript =
      storage.transcriptSegments.listRecords(project.id).length > 0;
    return hasEarlierTranscript ? undefined : 'transcriptionUnsupported';
  }
  const segments = transcript.filter(segment => segment.text.trim());
  const redactedTexts = await redactSegmentTexts(
    segments,
    findSensitiveText,
    yieldIfDue,
  );
  storage.transcriptSegments.saveRecords(
    project.id,
    segments.map((segment, index) => ({
      ...segment,
      id: createId(),
      projectId: project.id,
      redactedText: redactedTexts[index],
    })),
  );
  return segments.length === 0 ? 'noSpeech' : undefined;
}
