import {useCallback, useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import type {ExportRecord, Project} from '../../models';
import {
  NoticeStrip,
  ProjectGuard,
  Screen,
  SectionLabel,
  useColumnStyle,
  useElementSize,
  useIsLargeText,
  useIsShortWindow,
} from '../generic';
import {useIsVideoMissing} from '../player';
import type {RootScreenProps} from '../routes';
import {ExportProgressBar, StartExportBar} from './ExportBars';
import {ExportForm} from './form/ExportForm';
import {useExportSelection} from './form/useExportSelection';
import {NotReadyState} from './NotReadyState';
import {PastExportRow} from './pastExports/PastExportRow';
import {usePastExportActions} from './pastExports/usePastExportActions';
import {useExportCompletion} from './useExportCompletion';
import {
  useExportProgress,
  useExportReview,
  usePastExports,
} from './useExportData';
import {useStartExport} from './useStartExport';

/** Lets the last row scroll above the snackbar that reports its failure. */
const SNACKBAR_CLEARANCE = 56;

function ExportContent({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const columnStyle = useColumnStyle();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlatList<ExportRecord>>(null);
  const [formSize, handleFormLayout] = useElementSize();
  const review = useExportReview(project.id);
  const records = usePastExports(project.id);
  const progress = useExportProgress(project.id);
  const isVideoMissing = useIsVideoMissing(project);
  const isReady = review.readiness === 'ready' && !isVideoMissing;
  const isExporting = progress !== undefined;
  const canExport = isReady && !isExporting;
  const [selection, updateSelection] = useExportSelection(review);
  const {startExport, retryExport} = useStartExport(
    project.id,
    updateSelection,
  );
  const actions = usePastExportActions(
    project.id,
    canExport ? startExport : undefined,
  );

  const scrollToPastExports = useCallback(
    () => listRef.current?.scrollToOffset({offset: formSize?.height ?? 0}),
    [formSize],
  );

  useEffect(() => {
    if (isExporting) {
      scrollToPastExports();
    }
  }, [isExporting, scrollToPastExports]);

  useExportCompletion(project.id, {
    // The rows have their final height in the next frame.
    onEnd: () => requestAnimationFrame(scrollToPastExports),
    onSuccess: actions.shareNewExports,
  });

  if (!isReady && records.length === 0) {
    return (
      <Screen title={t('exportScreen.title')}>
        <NotReadyState project={project} isVideoMissing={isVideoMissing} />
      </Screen>
    );
  }

  // Pinned in a short window or with large text, it would leave the list little room.
  const isWarningPinned = !isShortWindow && !isLargeText;
  const warning = <NoticeStrip message={t('common.detectionWarning')} />;

  const footer = progress ? (
    <ExportProgressBar progress={progress} records={records} />
  ) : (
    isReady && (
      <StartExportBar
        projectId={project.id}
        formatCount={selection.formats.length}
        canPreview={review.stepCount > 0}
        onStart={() => startExport(selection)}
      />
    )
  );

  return (
    <Screen title={t('exportScreen.title')} footer={footer}>
      {isWarningPinned && warning}
      <FlatList
        ref={listRef}
        data={records}
        contentContainerStyle={columnStyle}
        ListHeaderComponent={
          <>
            {!isWarningPinned && warning}
            <View onLayout={handleFormLayout}>
              {isReady ? (
                <ExportForm
                  project={project}
                  review={review}
                  selection={selection}
                  isDisabled={!canExport}
                  onChange={updateSelection}
                />
              ) : (
                <NotReadyState
                  project={project}
                  isVideoMissing={isVideoMissing}
                  isInline
                />
              )}
            </View>
            {records.length > 0 && (
              <SectionLabel>{t('exportScreen.past.title')}</SectionLabel>
            )}
          </>
        }
        renderItem={({item}) => (
          <PastExportRow
            record={item}
            actions={actions}
            onRetry={canExport ? retryExport : undefined}
          />
        )}
        ListFooterComponent={
          records.length > 0 ? <View style={styles.snackbarClearance} /> : null
        }
      />
    </Screen>
  );
}

export function ExportScreen({route}: RootScreenProps<'Export'>): ReactElement {
  return (
    <ProjectGuard projectId={route.params.projectId}>
      {project => <ExportContent project={project} />}
    </ProjectGuard>
  );
}

const styles = StyleSheet.create({
  snackbarClearance: {height: SNACKBAR_CLEARANCE},
});
