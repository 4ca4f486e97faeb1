import type {ReactElement} from 'react';
import {ProjectGuard} from '../generic';
import type {RootScreenProps} from '../routes';
import {NotReadyScreen} from './NotReadyScreen';
import {PrivacyReview} from './PrivacyReview';

export function PrivacyReviewScreen({
  route,
}: RootScreenProps<'PrivacyReview'>): ReactElement {
  return (
    <ProjectGuard projectId={route.params.projectId}>
      {project =>
        project.status === 'ready' ? (
          <PrivacyReview project={project} />
        ) : (
          <NotReadyScreen project={project} />
        )
      }
    </ProjectGuard>
  );
}
