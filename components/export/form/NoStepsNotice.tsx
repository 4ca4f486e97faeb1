import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Project} from '../../../models';
import {PAGE_PADDING} from '../../../stylesheets';
import {Button, Notice, useRootNavigation} from '../../generic';

/** Explains why the document formats are disabled. */
export function NoStepsNotice({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Notice
      title={t('exportScreen.noSteps.title')}
      message={t(
        project.stepCount > 0
          ? 'exportScreen.noSteps.trimmedMessage'
          : 'exportScreen.noSteps.message',
      )}
      actions={
        <Button
          label={t('exportScreen.noSteps.openGuide')}
          isSmall
          onPress={() =>
            navigation.navigate('GuideEditor', {projectId: project.id})
          }
        />
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: PAGE_PADDING, marginVertical: 4},
});
