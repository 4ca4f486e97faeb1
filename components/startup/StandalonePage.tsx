import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../stylesheets';
import {Header} from '../generic';

/** The page frame for states in which the navigator or the services do not exist. */
export function StandalonePage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Header />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.page}>
        {children}
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
}));
