import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PAGE_PADDING} from '../../../stylesheets';
import {AppText} from './AppText';

export function PageHeading({children}: {children: string}): ReactElement {
  return (
    <AppText
      role="heading"
      variant="heading"
      color="primary"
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
