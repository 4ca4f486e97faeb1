import Scissors from 'lucide-react-native/icons/scissors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Project} from '../../../models';
import {PAGE_PADDING} from '../../../stylesheets';
import {formatTimecode} from '../../../translation/formatters';
import {Notice} from '../../generic';

export function TrimNotice({
  project: {trimRange},
}: {
  project: Project;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!trimRange) {
    return null;
  }
  return (
    <Notice
      icon={Scissors}
      message={t('exportScreen.trimmed', {
        start: formatTimecode(trimRange.startMs),
        end: formatTimecode(trimRange.endMs),
      })}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: PAGE_PADDING, marginTop: 16},
});
