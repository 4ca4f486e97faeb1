import Film from 'lucide-react-native/icons/film';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {Project} from '../../models';
import {createThemedStyles, radii} from '../../stylesheets';
import {Icon, NumberBox, useServices} from '../generic';

const THUMBNAIL_WIDTH = 64;
const THUMBNAIL_HEIGHT = 76;

/** Shows the top of the recorded screen. The icon stays visible until the image has loaded. */
export function ProjectThumbnail({project}: {project: Project}): ReactElement {
  const styles = useStyles();
  const {files} = useServices().storage;
  const {thumbnailPath, stepCount, width, height} = project;
  return (
    <View style={styles.thumbnail}>
      <Icon icon={Film} size={24} />
      {thumbnailPath !== undefined && (
        <Image
          accessibilityIgnoresInvertColors
          source={{uri: files.getUri(thumbnailPath)}}
          style={[
            styles.image,
            {
              height: Math.max(
                THUMBNAIL_HEIGHT,
                (THUMBNAIL_WIDTH * height) / width,
              ),
            },
          ]}
        />
      )}
      <View style={styles.outline} />
      {stepCount > 0 && <NumberBox value={stepCount} isInCorner />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  image: {position: 'absolute', top: 0, width: THUMBNAIL_WIDTH},
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
}));
