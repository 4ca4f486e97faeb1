import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, ProgressBar} from '../../generic';
import type {GuideProgress} from '../useGuideJobs';
import {EditorBar} from './EditorBar';

type JobProgressBarProps = {
  progress: GuideProgress;
  isDisabled: boolean;
  onCancel(): void;
};

export function JobProgressBar({
  progress,
  isDisabled,
  onCancel,
}: JobProgressBarProps): ReactElement {
  const {t} = useTranslation();
  const label = t(`guideEditor.progress.${progress.kind}`);
  return (
    <EditorBar>
      <View style={styles.progress}>
        <AppText aria-live="polite" variant="label">
          {label}
        </AppText>
        <ProgressBar fraction={progress.fraction} label={label} />
      </View>
      <Button
        label={t('common.cancel')}
        variant="neutral"
        isSmall
        isDisabled={isDisabled}
        onPress={onCancel}
      />
    </EditorBar>
  );
}

const styles = StyleSheet.create({
  progress: {flex: 1, justifyContent: 'center', gap: 8, paddingRight: 8},
});
