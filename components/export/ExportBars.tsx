import Eye from 'lucide-react-native/icons/eye';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ExportRecord} from '../../models';
import type {ExportProgress} from '../../services/export/queue/exportProgress';
import {MAX_BAR_FONT_SCALE} from '../../stylesheets';
import {
  ActionBar,
  AppText,
  Button,
  IconButton,
  ProgressBar,
  useAction,
  useIsLargeText,
  useRootNavigation,
  useServices,
  type IconButtonProps,
} from '../generic';
import {useIsNarrowWindow} from './useIsNarrowWindow';

type SecondaryButtonProps = Pick<
  IconButtonProps,
  'icon' | 'label' | 'isDisabled' | 'onPress'
> & {hasIconBesideLabel?: boolean};

/** Shrinks to its icon for large text, so that the bar stays on one line. */
function SecondaryButton({
  icon,
  hasIconBesideLabel,
  ...buttonProps
}: SecondaryButtonProps): ReactElement {
  return useIsLargeText() ? (
    <IconButton
      {...buttonProps}
      icon={icon}
      variant="outlined"
      color="primary"
      style={styles.iconButton}
    />
  ) : (
    <Button
      {...buttonProps}
      icon={hasIconBesideLabel ? icon : undefined}
      variant="tonal"
    />
  );
}

type StartExportBarProps = {
  projectId: string;
  formatCount: number;
  canPreview: boolean;
  onStart(): void;
};

export function StartExportBar({
  projectId,
  formatCount,
  canPreview,
  onStart,
}: StartExportBarProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isNarrow = useIsNarrowWindow();
  const countedLabel =
    formatCount > 0
      ? t('exportScreen.exportCount', {count: formatCount})
      : t('exportScreen.chooseFormat');
  return (
    <ActionBar>
      <SecondaryButton
        label={t('exportScreen.preview')}
        icon={Eye}
        hasIconBesideLabel
        isDisabled={!canPreview}
        onPress={() => navigation.navigate('GuidePreview', {projectId})}
      />
      <Button
        label={isNarrow ? t('exportScreen.export') : countedLabel}
        accessibilityLabel={countedLabel}
        isDisabled={formatCount === 0}
        onPress={onStart}
        style={styles.expanded}
      />
    </ActionBar>
  );
}

type ExportProgressBarProps = {
  progress: ExportProgress;
  records: ExportRecord[];
};

/** Cancel comes first, so that the second tap of a double tap on Export cannot reach it. */
export function ExportProgressBar({
  progress: {projectId, exportIds, fraction},
  records,
}: ExportProgressBarProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const [cancelExports, isCancelling] = useAction(() =>
    services.exports.cancelExports(projectId),
  );
  const startedCount = records.filter(
    ({id, status}) => exportIds.includes(id) && status !== 'queued',
  ).length;
  return (
    <ActionBar>
      <SecondaryButton
        label={t('common.cancel')}
        icon={X}
        isDisabled={isCancelling}
        onPress={cancelExports}
      />
      <View style={styles.progress}>
        <View style={styles.progressLabels}>
          <AppText
            aria-live="polite"
            variant="label"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.expanded}>
            {startedCount > 0
              ? t('exportScreen.progress.position', {
                  number: startedCount,
                  total: exportIds.length,
                })
              : t('exportScreen.progress.queued')}
          </AppText>
          <AppText
            variant="label"
            color="primary"
            isTabular
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('projectDetail.processing.percent', {
              percent: Math.floor(fraction * 100),
            })}
          </AppText>
        </View>
        <ProgressBar
          fraction={fraction}
          label={t('exportScreen.progress.label')}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  iconButton: {alignSelf: 'center'},
  expanded: {flex: 1},
  progress: {flex: 1, justifyContent: 'center', gap: 8, paddingLeft: 8},
  progressLabels: {flexDirection: 'row', gap: 8},
});
