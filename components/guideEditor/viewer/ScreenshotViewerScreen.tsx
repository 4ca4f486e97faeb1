import X from 'lucide-react-native/icons/x';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  MAX_BAR_FONT_SCALE,
  MAX_COLUMN_WIDTH,
  MIN_TOUCH_SIZE,
  typography,
} from '../../../stylesheets';
import {
  AppText,
  IconButton,
  useCloseScreen,
  useIsShortWindow,
} from '../../generic';
import {playerColors} from '../../player';
import type {RootScreenProps} from '../../routes';
import {StepArrowButton} from '../StepArrowButton';
import {StepGuard, type StepContext} from '../StepGuard';
import {useContentFontScale} from '../useContentFontScale';
import {ScreenshotPager, type ScreenshotPagerHandle} from './ScreenshotPager';

const INSTRUCTION_LINE_COUNT = 2;

/** Fixed, so that the screenshots keep their size from page to page. */
const CAPTION_HEIGHT =
  typography.bodyStrong.lineHeight +
  INSTRUCTION_LINE_COUNT * typography.bodySmall.lineHeight;

function ScreenshotViewer({
  project,
  steps,
  index: initialIndex,
}: StepContext): ReactElement {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const {left, right} = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - left - right;
  const fontScale = useContentFontScale();
  const isShort = useIsShortWindow();
  const pagerRef = useRef<ScreenshotPagerHandle>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  // A regeneration can shorten the guide while the viewer is open.
  const index = Math.min(pageIndex, steps.length - 1);
  const {title, instruction} = steps[index];
  const arrowProps = {
    index,
    stepCount: steps.length,
    onChangeIndex: (newIndex: number) => pagerRef.current?.showPage(newIndex),
  };

  return (
    <SafeAreaView onAccessibilityEscape={closeScreen} style={styles.screen}>
      <View style={styles.header}>
        <IconButton
          icon={X}
          label={t('common.close')}
          color="onPlayer"
          iconSize={24}
          onPress={closeScreen}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="subtitle"
          color="onPlayer"
          isCentered
          isTabular
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.position}>
          {t('guideEditor.stepPosition', {
            number: index + 1,
            total: steps.length,
          })}
        </AppText>
      </View>
      <ScreenshotPager
        key={pageWidth}
        ref={pagerRef}
        project={project}
        steps={steps}
        index={index}
        pageWidth={pageWidth}
        onChangeIndex={setPageIndex}
      />
      <View style={[styles.footer, !isShort && styles.tallFooter]}>
        <StepArrowButton direction="previous" {...arrowProps} />
        <View
          style={[
            styles.caption,
            !isShort && {height: CAPTION_HEIGHT * fontScale},
          ]}>
          <AppText
            variant="bodyStrong"
            color="onPlayer"
            isCentered
            numberOfLines={1}>
            {title}
          </AppText>
          {!isShort && instruction !== '' && (
            <AppText
              variant="bodySmall"
              isCentered
              numberOfLines={INSTRUCTION_LINE_COUNT}
              style={styles.instruction}>
              {instruction}
            </AppText>
          )}
        </View>
        <StepArrowButton direction="next" {...arrowProps} />
      </View>
    </SafeAreaView>
  );
}

/** The full-screen pager of the steps' screenshots. */
export function ScreenshotViewerScreen({
  route,
}: RootScreenProps<'ScreenshotViewer'>): ReactElement {
  return (
    <StepGuard {...route.params}>
      {context => <ScreenshotViewer {...context} />}
    </StepGuard>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: playerColors.background},
  header: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  position: {flex: 1, marginRight: MIN_TOUCH_SIZE},
  footer: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  tallFooter: {paddingVertical: 8},
  caption: {flex: 1, justifyContent: 'center'},
  instruction: {color: playerColors.secondaryText},
});
