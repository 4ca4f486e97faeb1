import {useTranslation} from 'react-i18next';
import {getExportRange, type Project, type TimeRange} from '../../models';
import {MIN_TRIMMED_DURATION_MS} from '../../services/projects/projectService';
import {useAction, useServices} from '../generic';
import type {RangeSelection} from '../player';

/** Connects range handles and range fields to the project's stored trim. */
export function useTrimSelection(project: Project): RangeSelection {
  const {t} = useTranslation();
  const {projects} = useServices();
  const [saveRange] = useAction((range: TimeRange) =>
    projects.setTrimRange(project.id, range),
  );
  return {
    range: getExportRange(project),
    minLengthMs: MIN_TRIMMED_DURATION_MS,
    edgeLabels: {
      startMs: t('projectDetail.trim.startHandle'),
      endMs: t('projectDetail.trim.endHandle'),
    },
    isOutsideDimmed: true,
    onChange: saveRange,
  };
}
