import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import {displayName} from '../../../app.json';
import {useColors} from '../../../stylesheets';
import {AppText} from '../content/AppText';

export function Wordmark(): ReactElement {
  const {onAppBar} = useColors();
  return (
    <View style={styles.wordmark}>
      <Svg width={28} height={28} viewBox="0 0 48 48" fill={onAppBar}>
        <Circle cx={11} cy={11} r={6} />
        <Rect x={28} y={6} width={15} height={10} rx={3} />
        <Rect x={17} y={19} width={26} height={10} rx={3} opacity={0.6} />
        <Rect x={5} y={32} width={38} height={10} rx={3} />
      </Svg>
      <AppText variant="title" color="onAppBar" allowFontScaling={false}>
        {displayName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
