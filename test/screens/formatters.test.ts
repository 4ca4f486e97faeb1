import {describeError} from '../../components/generic/describeError';
import {formatDateTime} from '../../components/generic/formatters';
import {ERROR_CODES} from '../../models';
import {i18n} from '../../translation';

const NOW = new Date(2027, 2, 1, 0, 30);

it.each([
  ['en-GB', new Date(2027, 2, 1, 10, 42), 'Today, 10:42'],
  ['en-GB', new Date(2027, 1, 28, 23, 50), 'Yesterday, 23:50'],
  ['en-GB', new Date(2027, 0, 4, 11, 2), '4 Jan, 11:02'],
  ['en-GB', new Date(2026, 2, 1, 11, 2), '1 Mar 2026, 11:02'],
  ['de-DE', new Date(2027, 0, 4, 16, 20), '4. Jan., 16:20'],
])(
  'formats a date in %s: %p as "%s"',
  async (languageTag, date, expectedText) => {
    await i18n.changeLanguage(languageTag);

    expect(formatDateTime(date, NOW)).toBe(expectedText);
  },
);

it.each(ERROR_CODES)('describes %s in at least two sentences', code => {
  expect(describeError(code).message).toMatch(/^[A-Z][^.]+\. [A-Z].+\.$/);
});
