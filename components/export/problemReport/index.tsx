import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  MAX_PROBLEM_REPORT_FIELD_LENGTH,
  problemReportSchema,
  type Project,
} from '../../../models';
import {PAGE_PADDING} from '../../../stylesheets';
import {
  ActionBar,
  AppText,
  Button,
  describeError,
  formatNumber,
  NoticeStrip,
  ProjectGuard,
  Screen,
  ScrollColumn,
  TextField,
  useIsShortWindow,
  useRootNavigation,
} from '../../generic';
import type {RootScreenProps} from '../../routes';
import {useProblemReportDraft} from './useProblemReportDraft';

const FIELD_NAMES = problemReportSchema.keyof().options;

function ProblemReportEditor({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {draft, errorCode, saveDraft} = useProblemReportDraft(project);
  const hasWriteFailed =
    errorCode !== undefined && errorCode !== 'input/invalid';
  const lengthError = t('exportScreen.report.tooLong', {
    limit: formatNumber(MAX_PROBLEM_REPORT_FIELD_LENGTH),
  });

  // In a short window, the bar and the keyboard would leave the fields no room.
  const footer = !useIsShortWindow() && (
    <ActionBar>
      {hasWriteFailed ? (
        <Button
          label={t('common.retry')}
          isExpanded
          onPress={() => saveDraft(draft)}
        />
      ) : (
        <Button
          label={t('common.done')}
          isExpanded
          onPress={() => navigation.popTo('Export', {projectId: project.id})}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen title={t('documents.problemReport')} footer={footer}>
      {hasWriteFailed && (
        <NoticeStrip tone="error" message={describeError(errorCode).message} />
      )}
      <ScrollColumn contentStyle={styles.form}>
        <AppText variant="bodySmall" color="secondaryText">
          {t('exportScreen.report.explanation')}
        </AppText>
        {FIELD_NAMES.map(name => (
          <TextField
            key={name}
            label={t(`documents.${name}`)}
            placeholder={t(`exportScreen.report.placeholders.${name}`)}
            value={draft[name]}
            multiline
            characterLimit={MAX_PROBLEM_REPORT_FIELD_LENGTH}
            error={
              draft[name].length > MAX_PROBLEM_REPORT_FIELD_LENGTH
                ? lengthError
                : undefined
            }
            onChangeText={text => saveDraft({...draft, [name]: text})}
          />
        ))}
      </ScrollColumn>
    </Screen>
  );
}

export function ProblemReportScreen({
  route,
}: RootScreenProps<'ProblemReport'>): ReactElement {
  return (
    <ProjectGuard projectId={route.params.projectId}>
      {project => <ProblemReportEditor project={project} />}
    </ProjectGuard>
  );
}

const styles = StyleSheet.create({
  form: {gap: 16, paddingHorizontal: PAGE_PADDING, paddingTop: 16},
});
