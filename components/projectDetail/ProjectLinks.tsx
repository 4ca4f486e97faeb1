import Captions from 'lucide-react-native/icons/captions';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Scissors from 'lucide-react-native/icons/scissors';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../models';
import {
  Badge,
  useMasks,
  useRootNavigation,
  useTranscriptSegments,
} from '../generic';
import {formatTimeRange} from '../player';
import {findStageNote} from './findStageNote';
import {LinkRow} from './LinkRow';

type ProjectLinksProps = {
  project: Project;
  onOpenPanel(panel: 'transcript' | 'trim'): void;
};

export function ProjectLinks({
  project,
  onOpenPanel,
}: ProjectLinksProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {id: projectId, stepCount, suggestedMaskCount, trimRange} = project;
  const masks = useMasks(projectId);
  const segmentCount = useTranscriptSegments(projectId).length;
  const hiddenValueCount = new Set(
    masks.filter(mask => mask.state === 'accepted').map(mask => mask.valueKey),
  ).size;
  const interactionNote = findStageNote(project, 'interactions');
  const transcriptNote = findStageNote(project, 'transcription') ?? 'noSpeech';

  function getPrivacySummary(): string {
    if (hiddenValueCount > 0) {
      return t('projectDetail.links.hiddenCount', {count: hiddenValueCount});
    }
    return t(
      masks.length > 0
        ? 'projectDetail.links.nothingHidden'
        : 'projectDetail.links.nothingFound',
    );
  }

  return (
    <>
      <LinkRow
        icon={ListOrdered}
        title={t('projectDetail.links.guide')}
        subtitle={t(
          interactionNote
            ? `projectDetail.notes.${interactionNote}`
            : 'projectDetail.links.guideDescription',
        )}
        badge={<Badge label={t('common.stepCount', {count: stepCount})} />}
        onPress={() => navigation.navigate('GuideEditor', {projectId})}
      />
      <LinkRow
        icon={ShieldCheck}
        title={t('privacyReview.title')}
        subtitle={getPrivacySummary()}
        badge={
          suggestedMaskCount > 0 && (
            <Badge
              tone="warning"
              label={t('common.reviewCount', {count: suggestedMaskCount})}
            />
          )
        }
        onPress={() => navigation.navigate('PrivacyReview', {projectId})}
      />
      <LinkRow
        icon={Captions}
        title={t('projectDetail.panels.transcript')}
        subtitle={
          segmentCount > 0
            ? t('projectDetail.sentenceCount', {count: segmentCount})
            : t(`projectDetail.notes.${transcriptNote}`)
        }
        onPress={segmentCount > 0 ? () => onOpenPanel('transcript') : undefined}
      />
      {trimRange && (
        <LinkRow
          icon={Scissors}
          title={t('projectDetail.links.trimmed')}
          subtitle={formatTimeRange(trimRange)}
          onPress={() => onOpenPanel('trim')}
        />
      )}
    </>
  );
}
