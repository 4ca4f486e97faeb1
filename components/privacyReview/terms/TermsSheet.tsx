import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../../models';
import {Sheet} from '../../generic';
import {DoubleTapGuard} from '../../player';
import {TermForm} from './TermForm';
import {TermRow} from './TermRow';

type TermsSheetProps = {project: Project; isOpen: boolean; onClose(): void};

/** Adds custom terms and lists them, newest first. */
export function TermsSheet({
  project,
  isOpen,
  onClose,
}: TermsSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('privacyReview.terms.title')}>
      <TermForm project={project} />
      <DoubleTapGuard mode={String(project.customTerms.length)}>
        {[...project.customTerms].reverse().map(term => (
          <TermRow key={term} projectId={project.id} term={term} />
        ))}
      </DoubleTapGuard>
    </Sheet>
  );
}
