import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import X from 'lucide-react-native/icons/x';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../models';
import {HeaderButton, Screen, useSteps} from '../generic';
import type {RootScreenProps} from '../routes';
import {GuideToolbar} from './bars/GuideToolbar';
import {JobProgressBar} from './bars/JobProgressBar';
import {SelectAllButton} from './bars/SelectAllButton';
import {SelectionBar} from './bars/SelectionBar';
import {EditorColumns} from './EditorColumns';
import {StepGrid} from './list/StepGrid';
import {NoSteps} from './NoSteps';
import {MergePreview} from './step/MergePreview';
import {StepPane} from './step/StepPane';
import {useUnsavedTextGuard} from './text/useUnsavedTextGuard';
import {useActiveIndex} from './useActiveIndex';
import {useDoubleTapGuard} from './useDoubleTapGuard';
import {useEditorLayout} from './useEditorLayout';
import {useGuideJobs} from './useGuideJobs';
import {useStepEdits} from './useStepEdits';
import {useStepSelection} from './useStepSelection';

type GuideEditorProps = {project: Project; activeStepId: string | undefined};

export function GuideEditor({
  project,
  activeStepId,
}: GuideEditorProps): ReactElement {
  const {t} = useTranslation();
  const navigation =
    useNavigation<RootScreenProps<'GuideEditor'>['navigation']>();
  const {isStoryboard} = useEditorLayout();
  const projectId = project.id;
  const steps = useSteps(projectId);
  const activeIndex = useActiveIndex(steps, activeStepId);

  const openStep = useCallback(
    (stepId: string) => {
      navigation.setParams({activeStepId: stepId});
      if (!isStoryboard) {
        navigation.navigate('StepEditor', {projectId, stepId});
      }
    },
    [isStoryboard, navigation, projectId],
  );

  const [isGuarding, startGuard] = useDoubleTapGuard();
  const reportUnsavedText = useUnsavedTextGuard(steps, openStep);
  const jobs = useGuideJobs(projectId, steps, reportUnsavedText);
  const selection = useStepSelection(steps);
  const {isSelecting, selectedSteps} = selection;
  const selectedIds = selectedSteps.map(step => step.id);
  const edits = useStepEdits(projectId, ({kind, stepId}) => {
    navigation.setParams({activeStepId: stepId});
    if (kind !== 'move') {
      selection.endSelection();
      startGuard();
    }
  });

  function addStep(): void {
    navigation.navigate('AddStep', {
      projectId,
      initialTimeMs: steps.at(activeIndex)?.atMs,
    });
  }

  // A second refinement would find nothing to change, and its message would replace Undo.
  function refineWording(): void {
    startGuard();
    jobs.refineWording();
  }

  function mergeSelection(): void {
    if (!reportUnsavedText(selectedSteps)) {
      edits.mergeSteps(selectedIds);
    }
  }

  function renderBar(): ReactElement {
    if (jobs.progress) {
      return (
        <JobProgressBar
          progress={jobs.progress}
          isDisabled={isGuarding}
          onCancel={jobs.cancelJob}
        />
      );
    }
    return isSelecting ? (
      <SelectionBar
        selectedCount={selectedIds.length}
        onDelete={() => edits.deleteSteps(selectedIds)}
        onMerge={mergeSelection}
      />
    ) : (
      <GuideToolbar
        isDisabled={isGuarding}
        onAdd={addStep}
        onSelect={() => selection.selectSteps([])}
        onRefine={refineWording}
        onRegenerate={jobs.regenerateGuide}
      />
    );
  }

  const title = isStoryboard ? project.title : t('guideEditor.title');
  if (steps.length === 0) {
    return (
      <Screen title={title}>
        <NoSteps
          isRegenerating={jobs.progress !== undefined}
          onAdd={addStep}
          onRegenerate={jobs.regenerateGuide}
        />
      </Screen>
    );
  }

  const header = isSelecting
    ? {
        title:
          selectedIds.length > 0
            ? t('guideEditor.selection.count', {count: selectedIds.length})
            : t('guideEditor.selection.title'),
        headerLeft: (
          <HeaderButton
            icon={X}
            label={t('guideEditor.selection.cancel')}
            onPress={selection.endSelection}
          />
        ),
        headerRight: <SelectAllButton steps={steps} selection={selection} />,
      }
    : {
        title,
        headerRight: (
          <HeaderButton
            icon={Eye}
            label={t('guideEditor.preview.open')}
            onPress={() => navigation.navigate('GuidePreview', {projectId})}
          />
        ),
      };

  return (
    <Screen {...header} footer={!isStoryboard && renderBar()}>
      <EditorColumns
        bar={renderBar()}
        pane={
          isSelecting ? (
            <MergePreview project={project} selectedSteps={selectedSteps} />
          ) : (
            <StepPane
              project={project}
              steps={steps}
              index={activeIndex}
              edits={edits}
              isDisabled={isGuarding}
              onOpenStep={openStep}
            />
          )
        }>
        <StepGrid
          project={project}
          steps={steps}
          activeIndex={activeIndex}
          selection={selection}
          edits={edits}
          isBusy={jobs.progress !== undefined}
          onOpenStep={openStep}
        />
      </EditorColumns>
    </Screen>
  );
}
