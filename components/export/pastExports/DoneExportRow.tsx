import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isDirectoryFormat, type ExportRecord} from '../../../models';
import {
  AppText,
  formatDateTime,
  formatSize,
  IconButton,
  IconTile,
  joinDetails,
  ListRow,
  MenuSheet,
} from '../../generic';
import {FORMAT_ICONS} from '../formatIcons';
import {useIsOutdated} from '../useExportData';
import type {PastExportActions} from './usePastExportActions';

type DoneExportRowProps = {record: ExportRecord; actions: PastExportActions};

export function DoneExportRow({
  record,
  actions,
}: DoneExportRowProps): ReactElement {
  const {t} = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOutdated = useIsOutdated(record);
  const {format, createdAt, sizeBytes, masksApplied} = record;
  const name = t(`exportScreen.formats.${format}`);

  return (
    <>
      <ListRow
        title={name}
        subtitle={joinDetails(
          formatDateTime(createdAt),
          formatSize(sizeBytes),
          masksApplied && !isOutdated && t('exportScreen.past.masked'),
        )}
        leading={<IconTile icon={FORMAT_ICONS[format]} />}
        actions={
          <>
            <IconButton
              icon={Share}
              color="primary"
              label={t('exportScreen.past.shareItem', {name})}
              onPress={() => actions.shareExport(record)}
            />
            <IconButton
              icon={Ellipsis}
              label={t('exportScreen.past.itemOptions', {name})}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }>
        {!masksApplied && (
          <AppText variant="caption" color="error">
            {t('exportScreen.unmasked.label')}
          </AppText>
        )}
        {masksApplied && isOutdated && (
          <AppText variant="caption" color="warning">
            {t('exportScreen.outdated.title')}
          </AppText>
        )}
      </ListRow>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        items={[
          {
            icon: Share,
            label: t('exportScreen.past.share'),
            onPress: () => actions.shareExport(record),
          },
          {
            icon: FolderDown,
            label: t('exportScreen.past.save'),
            description: isDirectoryFormat(format)
              ? t('exportScreen.past.saveAsZip')
              : undefined,
            onPress: () => actions.saveExport(record),
          },
          {
            icon: Trash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => actions.deleteExport(record),
          },
        ]}
      />
    </>
  );
}
