import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  FULL_FRAME_RECT,
  hasHighlight,
  type Project,
  type Rect,
  type Step,
} from '../../../models';
import {
  Button,
  useAction,
  useCloseScreen,
  useServices,
  useSnackbar,
} from '../../generic';
import {
  EditableRect,
  playerColors,
  RectDrawingLayer,
  usePlayback,
  useViewport,
  VideoStage,
} from '../../player';
import type {RootScreenProps} from '../../routes';
import {StepGuard} from '../StepGuard';
import {useDoubleTapGuard} from '../useDoubleTapGuard';
import {StageScreen} from './StageScreen';

type HighlightEditorProps = {project: Project; step: Step};

/** About one list row. The button adds it for users who cannot draw. */
const CENTERED_HIGHLIGHT: Rect = {x: 0.2, y: 0.46, w: 0.6, h: 0.08};

function HighlightEditor({project, step}: HighlightEditorProps): ReactElement {
  const {t} = useTranslation();
  const {guide} = useServices();
  const {showUndo} = useSnackbar();
  const closeScreen = useCloseScreen();
  const playback = usePlayback({
    durationMs: project.durationMs,
    initialTimeMs: step.screenshotAtMs,
  });
  const viewport = useViewport(project);
  const [isGuarding, startGuard] = useDoubleTapGuard();

  const [setHighlight] = useAction((rect: Rect) =>
    guide.setStepHighlight(project.id, step.id, rect),
  );
  const [removeHighlight] = useAction(() => {
    guide.setStepHighlight(project.id, step.id, FULL_FRAME_RECT);
    showUndo(t('guideEditor.highlight.removed'), () =>
      setHighlight(step.focusRect),
    );
    startGuard();
  });

  function addHighlight(): void {
    setHighlight(CENTERED_HIGHLIGHT);
    startGuard();
  }

  return (
    <StageScreen
      title={t('guideEditor.highlight.title')}
      hint={t(
        hasHighlight(step)
          ? 'guideEditor.highlight.moveHint'
          : 'guideEditor.highlight.drawHint',
      )}
      buttons={
        <>
          {hasHighlight(step) ? (
            <Button
              label={t('guideEditor.highlight.remove')}
              icon={Trash}
              variant="destructive"
              isExpanded
              isDisabled={isGuarding}
              onPress={removeHighlight}
            />
          ) : (
            <Button
              label={t('guideEditor.highlight.add')}
              icon={Scan}
              variant="tonal"
              isExpanded
              isDisabled={isGuarding}
              onPress={addHighlight}
            />
          )}
          <Button label={t('common.done')} isExpanded onPress={closeScreen} />
        </>
      }>
      <VideoStage
        project={project}
        playback={playback}
        viewport={viewport}
        getZoomTarget={() => step.focusRect}>
        {hasHighlight(step) ? (
          <EditableRect
            viewport={viewport}
            rect={step.focusRect}
            color={playerColors.highlight}
            accessibilityLabel={t('guideEditor.highlight.area')}
            onChange={setHighlight}>
            <View style={styles.fill} />
          </EditableRect>
        ) : (
          <RectDrawingLayer
            viewport={viewport}
            color={playerColors.highlight}
            onDraw={setHighlight}
          />
        )}
      </VideoStage>
    </StageScreen>
  );
}

/** Moves, resizes, draws or removes a step's highlight. Each change is saved at once. */
export function HighlightEditorScreen({
  route,
}: RootScreenProps<'HighlightEditor'>): ReactElement {
  return (
    <StepGuard {...route.params}>
      {({project, steps, index}) => (
        <HighlightEditor project={project} step={steps[index]} />
      )}
    </StepGuard>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: `${playerColors.highlight}1F`},
});
