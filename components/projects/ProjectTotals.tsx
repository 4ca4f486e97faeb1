import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Trans} from 'react-i18next';
import {Text, View} from 'react-native';
import type {Project} from '../../models';
import {
  createThemedStyles,
  fontFamilies,
  PAGE_PADDING,
} from '../../stylesheets';
import {formatDuration} from '../../translation/formatters';
import {
  AppText,
  DETAIL_SEPARATOR,
  formatSize,
  useStorageUsage,
} from '../generic';

type ProjectTotalsProps = {
  projects: Project[];
  /** The storage figure covers every project, so a filtered list omits it. */
  isFiltered: boolean;
};

export function ProjectTotals({
  projects,
  isFiltered,
}: ProjectTotalsProps): ReactElement {
  const styles = useStyles();
  const {data: usage} = useStorageUsage();
  const components = {figure: <Text style={styles.figure} />};
  const duration = formatDuration(
    sumBy(projects, project => project.durationMs),
  );
  return (
    <View accessible style={styles.totals}>
      <AppText color="secondaryText" isCentered style={styles.projectCount}>
        <Trans
          i18nKey="projects.totals.projects"
          count={projects.length}
          components={components}
        />
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        <Trans
          i18nKey="projects.totals.steps"
          count={sumBy(projects, project => project.stepCount)}
          components={components}
        />
        {DETAIL_SEPARATOR}
        <Trans
          i18nKey="projects.totals.duration"
          values={{duration}}
          components={components}
        />
        {usage && !isFiltered && (
          <>
            {DETAIL_SEPARATOR}
            <Trans
              i18nKey="projects.totals.size"
              values={{size: formatSize(usage.totalBytes)}}
              components={components}
            />
          </>
        )}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  totals: {
    gap: 2,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 20,
    paddingBottom: 8,
  },
  projectCount: {fontSize: 17},
  figure: {fontFamily: fontFamilies.semiBold, color: colors.primary},
}));
