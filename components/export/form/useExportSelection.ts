import {useState} from 'react';
import {
  containsVideo,
  exportFormatSchema,
  type ExportFormat,
} from '../../../models';
import type {
  ExportRequest,
  ExportReview,
} from '../../../services/export/exportReview';
import {useSettings} from '../../generic';

export type ExportSelection = Pick<
  ExportRequest,
  'formats' | 'isMaskingEnabled' | 'isSoundIncluded'
>;

export function isFormatAvailable(
  format: ExportFormat,
  {stepCount}: ExportReview,
): boolean {
  return stepCount > 0 || containsVideo(format);
}

/** Returns `[selection, updateSelection]`. It is not stored, so that masks are on at every visit. */
export function useExportSelection(
  review: ExportReview,
): [ExportSelection, (changes: Partial<ExportSelection>) => void] {
  const {defaultVideoFormat} = useSettings();
  const [selection, setSelection] = useState<ExportSelection>({
    formats: [defaultVideoFormat],
    isMaskingEnabled: true,
    isSoundIncluded: true,
  });
  const formats = exportFormatSchema.options.filter(
    format =>
      selection.formats.includes(format) && isFormatAvailable(format, review),
  );
  return [
    {...selection, formats},
    changes => setSelection(current => ({...current, ...changes})),
  ];
}
