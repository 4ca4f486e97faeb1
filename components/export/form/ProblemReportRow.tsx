import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project} from '../../../models';
import {IconTile, joinDetails, ListRow, useRootNavigation} from '../../generic';

type ProblemReportRowProps = {project: Project; isDisabled: boolean};

export function ProblemReportRow({
  project,
  isDisabled,
}: ProblemReportRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={t('documents.problemReport')}
      subtitle={joinDetails(
        t(
          project.problemReport
            ? 'exportScreen.report.added'
            : 'exportScreen.report.optional',
        ),
        t('exportScreen.report.formats'),
      )}
      leading={<IconTile icon={MessageSquareWarning} />}
      hasChevron
      isDisabled={isDisabled}
      onPress={() =>
        navigation.navigate('ProblemReport', {projectId: project.id})
      }
    />
  );
}
