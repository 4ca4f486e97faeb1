import Trash from 'lucide-react-native/icons/trash';
import {memo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {TouchableRipple} from 'react-native-paper';
import type {Project} from '../../models';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  PAGE_PADDING,
} from '../../stylesheets';
import {formatDuration} from '../../translation/formatters';
import {
  AppText,
  formatDateTime,
  Icon,
  joinDetails,
  useIsLargeText,
} from '../generic';
import {ProjectStatusLine} from './ProjectStatusLine';
import {ProjectThumbnail} from './ProjectThumbnail';

type ProjectRowProps = {
  project: Project;
  onOpen(project: Project): void;
  /** Resolves once the user has answered the prompt. */
  onDelete(project: Project): Promise<void>;
};

function DeletePanel(): ReactElement {
  const {t} = useTranslation();
  return (
    <View aria-hidden style={useStyles().deletePanel}>
      <Icon icon={Trash} color="onAppBar" size={22} />
      <AppText
        variant="badge"
        color="onAppBar"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('common.delete')}
      </AppText>
    </View>
  );
}

function renderDeletePanel(): ReactElement {
  return <DeletePanel />;
}

function ProjectRowContent({
  project,
  onOpen,
  onDelete,
}: ProjectRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const {title, status, stepCount, suggestedMaskCount, durationMs} = project;
  const canDelete = status !== 'recording' && status !== 'importing';
  const dateText = formatDateTime(project.createdAt);
  const durationText = durationMs > 0 && formatDuration(durationMs);
  const accessibilityLabel = [
    title,
    t(`projects.status.${status}`),
    suggestedMaskCount > 0 &&
      t('common.reviewCount', {count: suggestedMaskCount}),
    stepCount > 0 && t('common.stepCount', {count: stepCount}),
    dateText,
    durationText,
  ]
    .filter(Boolean)
    .join(', ');

  async function handleSwipeOpen(): Promise<void> {
    await onDelete(project);
    swipeableRef.current?.close();
  }

  function handlePress(): void {
    // The release that ends a swipe is not a tap.
    if (!isSwipingRef.current) {
      onOpen(project);
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={canDelete}
      overshootRight={false}
      renderRightActions={renderDeletePanel}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={handleSwipeOpen}
      containerStyle={styles.divider}
      childrenContainerStyle={styles.surface}>
      <TouchableRipple
        testID="project-row"
        role="button"
        aria-label={accessibilityLabel}
        accessibilityActions={
          canDelete ? [{name: 'delete', label: t('common.delete')}] : []
        }
        onAccessibilityAction={() => onDelete(project)}
        onPress={handlePress}>
        <View style={styles.row}>
          <ProjectThumbnail project={project} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {joinDetails(dateText, isLargeText && durationText)}
            </AppText>
            <ProjectStatusLine project={project} />
          </View>
          {!isLargeText && durationText && (
            <AppText variant="caption" color="secondaryText" isTabular>
              {durationText}
            </AppText>
          )}
        </View>
      </TouchableRipple>
    </Swipeable>
  );
}

export const ProjectRow = memo(ProjectRowContent);

const useStyles = createThemedStyles(colors => ({
  divider: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  surface: {backgroundColor: colors.background},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 12,
  },
  text: {flex: 1},
  deletePanel: {
    width: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.recordingIndicator,
  },
}));
