import {compact, uniqBy} from 'es-toolkit';
import type {TFunction} from 'i18next';
import {MAX_PROJECT_TITLE_LENGTH} from '../../../models';
import {getComparisonKey} from '../../privacy/detection';
import {shortenText} from './shortenText';
import type {StepDraft} from './stepDraft';

/** Names the recording after its first screen and the last new screen that it reaches. */
export function suggestProjectTitle(
  drafts: StepDraft[],
  t: TFunction,
): string | undefined {
  const [first, ...laterTitles] = uniqBy(
    compact(drafts.map(draft => draft.screenTitle)),
    getComparisonKey,
  );
  const last = laterTitles.at(-1);
  return (
    first &&
    shortenText(
      last ? t('steps.projectTitle', {first, last}) : first,
      MAX_PROJECT_TITLE_LENGTH,
    )
  );
}
