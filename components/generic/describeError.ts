import type {ErrorCode} from '../../models';
import {i18n} from '../../translation';

export type ErrorDescription = {
  /** What happened, without a full stop. Short enough for a row. */
  title: string;
  /** What to do next. */
  remedy: string;
  /** Both, as sentences. */
  message: string;
};

export function describeError(
  code: ErrorCode = 'app/unknown',
): ErrorDescription {
  const title = i18n.t(`errors.${code}.title`);
  const remedy = i18n.t(`errors.${code}.remedy`);
  return {title, remedy, message: `${title}. ${remedy}`};
}
