import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Project} from '../../models';
import {PAGE_PADDING} from '../../stylesheets';
import {ScrollColumn} from '../generic';
import {hasGuide} from '../guideEditor/hasGuide';
import type {Playback} from '../player';
import {ProcessingCard} from './ProcessingCard';
import {ProjectHeading} from './ProjectHeading';
import {ProjectLinks} from './ProjectLinks';
import {ProjectNotices} from './ProjectNotices';
import {StepStrip} from './StepStrip';
import {TitleEditor} from './TitleEditor';

type OverviewProps = {
  project: Project;
  playback: Playback;
  isRenaming: boolean;
  onRenamingChange(isRenaming: boolean): void;
  onOpenPanel(panel: 'transcript' | 'trim'): void;
};

export function Overview({
  project,
  playback,
  isRenaming,
  onRenamingChange,
  onOpenPanel,
}: OverviewProps): ReactElement {
  const {status, stepCount} = project;
  const hasResults = hasGuide(project);

  return (
    <ScrollColumn>
      <View style={styles.summary}>
        {isRenaming ? (
          <TitleEditor
            project={project}
            onClose={() => onRenamingChange(false)}
          />
        ) : (
          <ProjectHeading
            project={project}
            onRename={() => onRenamingChange(true)}
          />
        )}
        <ProjectNotices project={project} />
        {status !== 'ready' && status !== 'failed' && (
          <ProcessingCard project={project} />
        )}
      </View>
      {hasResults && stepCount > 0 && (
        <StepStrip project={project} playback={playback} />
      )}
      {hasResults && (
        <ProjectLinks project={project} onOpenPanel={onOpenPanel} />
      )}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 16,
    paddingBottom: 8,
    gap: 12,
  },
});
