import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportRecord} from '../../../models';
import {
  AppText,
  Button,
  describeError,
  IconButton,
  IconTile,
  ListRow,
} from '../../generic';
import {useIsNarrowWindow} from '../useIsNarrowWindow';

type RetryButtonProps = {accessibilityLabel: string; onPress(): void};

function RetryButton({
  accessibilityLabel,
  onPress,
}: RetryButtonProps): ReactElement {
  const {t} = useTranslation();
  return useIsNarrowWindow() ? (
    <IconButton
      icon={RotateCw}
      color="primary"
      label={accessibilityLabel}
      onPress={onPress}
    />
  ) : (
    <Button
      label={t('common.retry')}
      accessibilityLabel={accessibilityLabel}
      variant="text"
      isSmall
      onPress={onPress}
    />
  );
}

type FailedExportRowProps = {
  record: ExportRecord;
  onRetry?(record: ExportRecord): void;
  onDelete(record: ExportRecord): void;
};

export function FailedExportRow({
  record,
  onRetry,
  onDelete,
}: FailedExportRowProps): ReactElement {
  const {t} = useTranslation();
  const name = t(`exportScreen.formats.${record.format}`);
  const {title, remedy} = describeError(record.errorCode);
  return (
    <ListRow
      title={name}
      subtitle={title}
      subtitleColor="error"
      leading={<IconTile icon={CircleAlert} tone="error" />}
      actions={
        <>
          {onRetry && (
            <RetryButton
              accessibilityLabel={t('exportScreen.past.retryItem', {name})}
              onPress={() => onRetry(record)}
            />
          )}
          <IconButton
            icon={Trash}
            label={t('exportScreen.past.deleteItem', {name})}
            onPress={() => onDelete(record)}
          />
        </>
      }>
      <AppText variant="caption" color="secondaryText">
        {remedy}
      </AppText>
    </ListRow>
  );
}
