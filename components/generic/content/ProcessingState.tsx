import type {ReactElement} from 'react';
import {BackToProjectButton} from '../controls/BackToProjectButton';
import {useProcessingProgress} from '../data/useProgress';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {ProgressBar} from './ProgressBar';

type ProcessingStateProps = Pick<
  EmptyStateProps,
  'icon' | 'title' | 'message' | 'isInline'
> & {projectId: string};

/** Replaces content that needs the result of a project's processing. */
export function ProcessingState({
  projectId,
  ...stateProps
}: ProcessingStateProps): ReactElement {
  const progress = useProcessingProgress(projectId);
  return (
    <EmptyState {...stateProps}>
      <ProgressBar
        fraction={progress?.totalFraction}
        label={stateProps.title}
      />
      <BackToProjectButton projectId={projectId} />
    </EmptyState>
  );
}
