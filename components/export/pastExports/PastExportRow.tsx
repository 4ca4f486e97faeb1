import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportRecord} from '../../../models';
import {IconTile, ListRow} from '../../generic';
import {FORMAT_ICONS} from '../formatIcons';
import {DoneExportRow} from './DoneExportRow';
import {FailedExportRow} from './FailedExportRow';
import type {PastExportActions} from './usePastExportActions';

type PastExportRowProps = {
  record: ExportRecord;
  actions: PastExportActions;
  /** Undefined while no export can start. */
  onRetry?(record: ExportRecord): void;
};

export function PastExportRow({
  record,
  actions,
  onRetry,
}: PastExportRowProps): ReactElement {
  const {t} = useTranslation();
  const {format, status} = record;
  if (status === 'done') {
    return <DoneExportRow record={record} actions={actions} />;
  }
  if (status === 'failed') {
    return (
      <FailedExportRow
        record={record}
        onRetry={onRetry}
        onDelete={actions.deleteExport}
      />
    );
  }
  return (
    <ListRow
      title={t(`exportScreen.formats.${format}`)}
      subtitle={t(`exportScreen.progress.${status}`)}
      leading={
        <IconTile
          icon={FORMAT_ICONS[format]}
          isLoading={status === 'running'}
        />
      }
    />
  );
}
