import type {Project} from '../../models';

/** The steps of an earlier run stay editable when processing fails. */
export function hasGuide({status, stepCount}: Project): boolean {
  return status === 'ready' || (status === 'failed' && stepCount > 0);
}
