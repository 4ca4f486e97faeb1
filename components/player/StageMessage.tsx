import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {MAX_BAR_FONT_SCALE, PAGE_PADDING} from '../../stylesheets';
import {AppText, Button, Icon} from '../generic';
import {playerColors} from './playerColors';

type StageMessageProps = {message: string; onRetry?(): void};

/** Covers a `VideoStage` that cannot display its video. */
export function StageMessage({
  message,
  onRetry,
}: StageMessageProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.overlay, styles.opaque]}>
      <Icon icon={VideoOff} color="onPlayer" size={28} />
      <AppText
        variant="bodySmall"
        color="onPlayer"
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {message}
      </AppText>
      {onRetry && (
        <Button
          label={t('player.reloadVideo')}
          variant="tonal"
          isSmall
          onPress={onRetry}
        />
      )}
    </View>
  );
}

export function StageSpinner(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.overlay}>
      <ActivityIndicator
        aria-label={t('player.loadingVideo')}
        color={playerColors.secondaryText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: PAGE_PADDING,
  },
  opaque: {backgroundColor: playerColors.background},
});
