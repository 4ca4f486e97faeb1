import {useQuery} from '@tanstack/react-query';
import {range} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {Project} from '../../models';
import {snapToFrame} from '../../services/video/clock';
import {useServices} from '../generic';
import {playerColors} from './playerColors';
import {FILMSTRIP_HEIGHT_PT} from './timelineLayout';

type FilmstripProps = {project: Project; width: number};

/** Every width draws from the same sample times, which bounds the images stored per project. */
const SAMPLE_COUNT = 16;

/** Narrower tiles show nothing recognizable. */
const MIN_TILE_WIDTH_PT = 28;

const FilmstripTile = memo(
  ({projectId, atMs}: {projectId: string; atMs: number}) => {
    const {projects} = useServices();
    const {data: uri} = useQuery({
      queryKey: ['frameImage', projectId, 'thumbnail', atMs],
      queryFn: () => projects.getFrameImageUri(projectId, 'thumbnail', atMs),
      staleTime: Infinity,
      gcTime: 0,
    });
    return uri ? (
      <Image
        accessibilityIgnoresInvertColors
        source={{uri}}
        style={StyleSheet.absoluteFill}
      />
    ) : null;
  },
);

/** Evenly spaced frames. A tall frame is cropped to its top, where the screen's title is. */
export function Filmstrip({project, width}: FilmstripProps): ReactElement {
  const aspectRatio = project.width / project.height;
  const tileWidth = Math.max(
    MIN_TILE_WIDTH_PT,
    FILMSTRIP_HEIGHT_PT * aspectRatio,
  );
  const tileCount = Math.min(SAMPLE_COUNT, Math.ceil(width / tileWidth));
  const tileHeight = Math.max(
    FILMSTRIP_HEIGHT_PT,
    width / tileCount / aspectRatio,
  );

  return (
    <View aria-hidden style={styles.strip}>
      {range(tileCount).map(tileIndex => {
        const sampleIndex = Math.floor(
          ((tileIndex + 0.5) / tileCount) * SAMPLE_COUNT,
        );
        const atMs = snapToFrame(
          ((sampleIndex + 0.5) / SAMPLE_COUNT) * project.durationMs,
        );
        return (
          <View
            key={sampleIndex}
            testID="filmstrip-tile"
            style={[styles.tile, {height: tileHeight}]}>
            <FilmstripTile projectId={project.id} atMs={atMs} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', gap: 1},
  tile: {flex: 1, backgroundColor: playerColors.placeholder},
});
