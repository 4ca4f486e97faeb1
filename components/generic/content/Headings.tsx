import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PAGE_PADDING} from '../../../stylesheets';
import {AppText} from './AppText';

/** Above this, a long German word no longer fits on one line at 320 pt. */
const MAX_HEADING_FONT_SCALE = 1.6;

export function PageHeading({children}: {children: string}): ReactElement {
  return (
    <AppText
      role="heading"
      variant="heading"
      color="primary"
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
      style={styles.pageHeading}>
      {children}
    </AppText>
  );
}

type SectionLabelProps = {
  children: string;
  /** Directly below a `PageHeading`. */
  isFirst?: boolean;
};

export function SectionLabel({
  children,
  isFirst,
}: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="primary"
      style={[styles.sectionLabel, isFirst && styles.firstSectionLabel]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pageHeading: {paddingHorizontal: PAGE_PADDING, paddingTop: 16},
  sectionLabel: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 16,
    paddingBottom: 4,
  },
  firstSectionLabel: {paddingTop: 6},
});
