import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import type {Project} from '../../models';
import {playerColors, type Playback} from '../player';
import {ProjectPlayer} from './ProjectPlayer';

type FullScreenPlayerProps = {
  project: Project;
  playback: Playback;
  onClose(): void;
};

export function FullScreenPlayer({
  project,
  playback,
  onClose,
}: FullScreenPlayerProps): ReactElement {
  return (
    <SafeAreaView onAccessibilityEscape={onClose} style={styles.screen}>
      <ProjectPlayer
        project={project}
        playback={playback}
        mode="fullScreen"
        onToggleFullScreen={onClose}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: playerColors.background},
});
