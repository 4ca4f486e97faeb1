import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../../models';
import {Sheet} from '../../generic';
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
      {[...project.customTerms].reverse().map(term => (
        <TermRow key={term} projectId={project.id} term={term} />
      ))}
    </Sheet>
  );
}
