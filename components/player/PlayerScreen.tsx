import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {PAGE_PADDING, radii} from '../../stylesheets';
import {Screen, useIsShortWindow} from '../generic';
import {DoubleTapGuard} from './DoubleTapGuard';
import {playerColors} from './playerColors';
import {usePanelLayout} from './usePanelLayout';

type PlayerScreenProps = ComponentProps<typeof Screen> & {
  banner?: ReactNode;
  /** Identifies the current set of footer buttons, on a screen that has several. */
  mode?: string;
  player: ReactNode;
  /** The player's share of the height, 0–1, while it is above `children`. */
  playerHeightRatio: number;
  /** Takes precedence over `playerHeightRatio`. */
  minPanelHeight?: number;
};

/** `Screen` already keeps its content clear of the safe areas. */
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** A `Timeline` and its `FrameControls`, which are taller than the footer beside them. */
const PLAYER_CONTROLS_HEIGHT_PT = 100;

/** A screen with a fixed player above or beside its content. Rotation remounts neither. */
export function PlayerScreen({
  banner,
  mode,
  player,
  playerHeightRatio,
  minPanelHeight,
  footer,
  children,
  ...screenProps
}: PlayerScreenProps): ReactElement {
  const {isBesidePlayer: isBeside, width} = usePanelLayout();
  const margin = useIsShortWindow() ? 4 : PAGE_PADDING;
  const guardedFooter = <DoubleTapGuard mode={mode}>{footer}</DoubleTapGuard>;

  return (
    <Screen
      {...screenProps}
      snackbarClearance={isBeside ? PLAYER_CONTROLS_HEIGHT_PT + margin : 0}
      footer={!isBeside && footer && guardedFooter}>
      {banner}
      <View style={[styles.split, isBeside && styles.row]}>
        <View
          style={[
            styles.player,
            isBeside && [
              styles.playerCard,
              {marginLeft: margin, marginVertical: margin},
            ],
          ]}>
          {player}
        </View>
        <View
          style={
            isBeside
              ? {width}
              : {
                  flexBasis: `${(1 - playerHeightRatio) * 100}%`,
                  minHeight: minPanelHeight,
                }
          }>
          {children}
          {isBeside && (
            <SafeAreaInsetsContext value={NO_INSETS}>
              {guardedFooter}
            </SafeAreaInsetsContext>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  split: {flex: 1},
  row: {flexDirection: 'row'},
  player: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: playerColors.background,
  },
  playerCard: {borderRadius: radii.card},
});
