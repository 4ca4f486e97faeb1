import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  MAX_COLUMN_WIDTH,
  radii,
} from '../../../stylesheets';
import {ActionBar, AppText, Screen, useIsShortWindow} from '../../generic';
import {playerColors} from '../../player';
import {CloseButton} from '../CloseButton';

type StageScreenProps = {
  title: string;
  hint: string;
  /** Below the video. */
  controls?: ReactNode;
  /** The footer's `Button`s. */
  buttons: ReactNode;
  /** A `VideoStage`. */
  children: ReactNode;
};

/** A screen that the video fills. In a short window, the hint and the controls are beside it. */
export function StageScreen({
  title,
  hint,
  controls,
  buttons,
  children,
}: StageScreenProps): ReactElement {
  const isShort = useIsShortWindow();
  const hintText = (
    <AppText
      variant="bodySmall"
      color="onPlayer"
      isCentered
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.hint}>
      {hint}
    </AppText>
  );

  return (
    <Screen
      title={title}
      headerLeft={<CloseButton />}
      footer={<ActionBar>{buttons}</ActionBar>}>
      <View style={[styles.player, isShort && styles.shortPlayer]}>
        {!isShort && hintText}
        {children}
        <View style={isShort ? styles.sideControls : styles.bottomControls}>
          {isShort && hintText}
          {controls}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: {
    flex: 1,
    paddingVertical: 4,
    backgroundColor: playerColors.background,
  },
  shortPlayer: {flexDirection: 'row', margin: 4, borderRadius: radii.card},
  sideControls: {flex: 1, justifyContent: 'center'},
  bottomControls: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
  },
  hint: {paddingHorizontal: 24, paddingVertical: 8},
});
