import CircleDot from 'lucide-react-native/icons/circle-dot';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionBar, Button, useIsShortWindow, useIsWideLayout} from '../generic';

type RecordButtonsProps = {
  isDisabled: boolean;
  onRecordInApp(): void;
  onRecordOtherApp(): void;
};

export function RecordButtons({
  isDisabled,
  onRecordInApp,
  onRecordOtherApp,
}: RecordButtonsProps): ReactElement {
  const {t} = useTranslation();
  const isWideLayout = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  const style =
    isWideLayout || isShortWindow ? styles.sideBySide : styles.stacked;
  return (
    <ActionBar>
      <Button
        variant="record"
        icon={CircleDot}
        label={t('record.recordOtherApp')}
        isDisabled={isDisabled}
        onPress={onRecordOtherApp}
        style={style}
      />
      <Button
        variant="tonal"
        icon={Smartphone}
        label={t('record.recordInApp')}
        isDisabled={isDisabled}
        onPress={onRecordInApp}
        style={style}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  sideBySide: {flex: 1},
  stacked: {width: '100%'},
});
