import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, PAGE_PADDING} from '../../../stylesheets';
import {ActionBar} from '../../generic';
import {useEditorLayout} from '../useEditorLayout';

/** The footer of the list, or the bar above the storyboard's grid. */
export function EditorBar({
  children,
  isToolbar,
}: ComponentProps<typeof ActionBar>): ReactElement {
  const styles = useStyles();
  return useEditorLayout().isStoryboard ? (
    <View style={[styles.bar, !isToolbar && styles.buttons]}>{children}</View>
  ) : (
    <ActionBar isToolbar={isToolbar}>{children}</ActionBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
    backgroundColor: colors.background,
  },
  buttons: {
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 12,
  },
}));
