import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../stylesheets';
import {useEditorLayout} from './useEditorLayout';

type EditorColumnsProps = {
  /** Above the steps, in the storyboard only. */
  bar: ReactNode;
  /** The storyboard's right column. */
  pane: ReactNode;
  /** The steps. */
  children: ReactNode;
};

/** The list alone, or the two-column storyboard. A rotation does not remount `children`. */
export function EditorColumns({
  bar,
  pane,
  children,
}: EditorColumnsProps): ReactElement {
  const styles = useStyles();
  const {isStoryboard, listWidth} = useEditorLayout();
  return (
    <View style={styles.columns}>
      <View style={[isStoryboard && styles.grid, {width: listWidth}]}>
        {isStoryboard && bar}
        {children}
      </View>
      {isStoryboard && <View style={styles.pane}>{pane}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: {flex: 1, flexDirection: 'row'},
  grid: {backgroundColor: colors.surface},
  pane: {
    flex: 1,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.outline,
  },
}));
