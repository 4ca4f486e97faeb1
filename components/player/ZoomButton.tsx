import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Rect} from '../../models';
import {IconButton} from '../generic';
import {playerColors} from './playerColors';
import type {Viewport} from './useViewport';

type ZoomButtonProps = {viewport: Viewport; getZoomTarget(): Rect};

export function ZoomButton({
  viewport,
  getZoomTarget,
}: ZoomButtonProps): ReactElement {
  const {t} = useTranslation();
  const {isZoomed, resetZoom, zoomToRect} = viewport;
  return (
    <IconButton
      icon={isZoomed ? ZoomOut : ZoomIn}
      label={t(isZoomed ? 'player.zoomOut' : 'player.zoomIn')}
      color="onPlayer"
      onPress={isZoomed ? resetZoom : () => zoomToRect(getZoomTarget())}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 4,
    right: 4,
    backgroundColor: playerColors.scrim,
  },
});
