import {pick} from 'es-toolkit';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project, Step} from '../../../models';
import {useServices} from '../../generic';
import {ReorderableGrid} from '../reorder/ReorderableGrid';
import {useEditorLayout} from '../useEditorLayout';
import type {StepEdits} from '../useStepEdits';
import type {StepSelection} from '../useStepSelection';
import {StepCard} from './StepCard';
import {StepTile} from './StepTile';
import {useStepGridLayout} from './useStepGridLayout';

type StepGridProps = {
  project: Project;
  steps: Step[];
  activeIndex: number;
  selection: StepSelection;
  edits: StepEdits;
  /** True while a job may replace the steps. */
  isBusy: boolean;
  onOpenStep(stepId: string): void;
};

/** The steps as cards or as storyboard tiles. */
export function StepGrid({
  project,
  steps,
  activeIndex,
  selection,
  edits,
  isBusy,
  onOpenStep,
}: StepGridProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices().platform;
  const {isStoryboard} = useEditorLayout();
  const layout = useStepGridLayout(steps.length, project);
  const playDragEffect = useCallback(
    () => haptics.playEffect('selection'),
    [haptics],
  );
  const {isSelecting, selectedSteps, toggleStep} = selection;
  const Item = isStoryboard ? StepTile : StepCard;
  // Every keystroke changes the project's search text, which no item may depend on.
  const itemProject = pick(project, [
    'width',
    'height',
    'orientationChanges',
    'trimRange',
  ]);

  return (
    <ReorderableGrid
      items={steps}
      layout={layout}
      label={t(
        isStoryboard ? 'guideEditor.storyboard' : 'guideEditor.stepList',
      )}
      revealedIndex={activeIndex}
      isDragEnabled={!isSelecting && !isBusy}
      onDragStart={playDragEffect}
      onMove={edits.moveStep}
      renderItem={(step, index, isLifted) => (
        <Item
          project={itemProject}
          step={step}
          index={index}
          layout={layout}
          isSelecting={isSelecting}
          isSelected={
            isSelecting
              ? selectedSteps.includes(step)
              : isStoryboard && index === activeIndex
          }
          isLifted={isLifted}
          edits={edits}
          onPress={isSelecting ? toggleStep : onOpenStep}
        />
      )}
    />
  );
}
