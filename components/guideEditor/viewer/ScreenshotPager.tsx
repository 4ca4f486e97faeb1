import {clamp} from 'es-toolkit';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {FlatList} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {Step} from '../../../models';
import {useElementSize} from '../../generic';
import type {StepContext} from '../StepGuard';
import {ScreenshotPage} from './ScreenshotPage';

export type ScreenshotPagerHandle = {showPage(index: number): void};

type ScreenshotPagerProps = StepContext & {
  ref: Ref<ScreenshotPagerHandle>;
  /** Must not change: give the pager a `key` instead. */
  pageWidth: number;
  onChangeIndex(index: number): void;
};

/** One screenshot per page. It starts at `index` and reports each page that scrolls into the middle. */
export function ScreenshotPager({
  ref,
  project,
  steps,
  index,
  pageWidth,
  onChangeIndex,
}: ScreenshotPagerProps): ReactElement {
  const listRef = useRef<FlatList<Step>>(null);
  const isMotionReduced = useReducedMotion();
  const [initialIndex] = useState(index);
  const [listSize, handleLayout] = useElementSize();
  const [isZoomed, setIsZoomed] = useState(false);

  useImperativeHandle(ref, () => ({
    showPage: pageIndex =>
      listRef.current?.scrollToIndex({
        index: pageIndex,
        animated: !isMotionReduced,
      }),
  }));

  return (
    <FlatList
      ref={listRef}
      testID="screenshot-pager"
      horizontal
      pagingEnabled
      // A drag pans an enlarged screenshot.
      scrollEnabled={!isZoomed}
      onLayout={handleLayout}
      data={steps}
      keyExtractor={step => step.id}
      renderItem={({item, index: pageIndex}) => (
        <ScreenshotPage
          project={project}
          step={item}
          number={pageIndex + 1}
          size={{width: pageWidth, height: listSize?.height ?? 0}}
          onZoomChange={setIsZoomed}
          isCurrent={pageIndex === index}
        />
      )}
      getItemLayout={(_steps, pageIndex) => ({
        index: pageIndex,
        length: pageWidth,
        offset: pageIndex * pageWidth,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      onScroll={({nativeEvent}) =>
        onChangeIndex(
          clamp(
            Math.round(nativeEvent.contentOffset.x / pageWidth),
            0,
            steps.length - 1,
          ),
        )
      }
    />
  );
}
