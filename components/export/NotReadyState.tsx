import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import type {Project} from '../../models';
import {
  BackToProjectButton,
  describeError,
  EmptyState,
  ErrorState,
  ProcessingState,
} from '../generic';

type NotReadyStateProps = {
  project: Project;
  isVideoMissing: boolean;
  /** Above a list of past exports. */
  isInline?: boolean;
};

/** Replaces the form while no export can start. */
export function NotReadyState({
  project,
  isVideoMissing,
  isInline,
}: NotReadyStateProps): ReactElement {
  const {title, remedy} = describeError('export/not-ready');
  const backButton = <BackToProjectButton projectId={project.id} />;

  if (isVideoMissing) {
    return (
      <ErrorState code="video/missing" isInline={isInline}>
        {backButton}
      </ErrorState>
    );
  }
  if (project.status === 'failed') {
    return (
      <EmptyState
        icon={ShieldAlert}
        tone="error"
        title={title}
        message={describeError(project.errorCode).message}
        isInline={isInline}>
        {backButton}
      </EmptyState>
    );
  }
  return (
    <ProcessingState
      projectId={project.id}
      icon={ScanSearch}
      title={title}
      message={remedy}
      isInline={isInline}
    />
  );
}
