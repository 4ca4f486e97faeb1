import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ErrorCode, Project} from '../../models';
import {
  Button,
  describeError,
  Notice,
  useDeleteProject,
  useOpenTab,
  useServices,
  useStoredValue,
} from '../generic';
import {useIsVideoMissing} from '../player';

/** Failures that another run would repeat. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['video/missing', 'video/too-long'];

function FailureNotice({
  project,
  code = 'app/unknown',
}: {
  project: Project;
  code?: ErrorCode;
}): ReactElement {
  const {t} = useTranslation();
  const {processing} = useServices();
  const openTab = useOpenTab();
  const deleteProject = useDeleteProject(() => openTab('Projects'));
  const {title, remedy} = describeError(code);

  return (
    <Notice
      tone="error"
      title={title}
      message={remedy}
      actions={
        PERMANENT_ERROR_CODES.includes(code) ? (
          <Button
            label={t('projectDetail.menu.delete')}
            variant="destructiveText"
            isSmall
            onPress={() => deleteProject(project)}
          />
        ) : (
          <Button
            label={t('common.retry')}
            isSmall
            onPress={() => processing.startProcessing(project.id)}
          />
        )
      }
    />
  );
}

/** Reports a failure, damaged records, and why the recording stopped early. */
export function ProjectNotices({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const {id, status, errorCode, stopReason = 'user'} = project;
  const isVideoMissing = useIsVideoMissing(project);
  const corruptRecordCount = useStoredValue(
    ({steps, masks, transcriptSegments, interactions}) =>
      sumBy([steps, masks, transcriptSegments, interactions], list =>
        list.countCorruptRecords(id),
      ),
  );

  return (
    <>
      {(isVideoMissing || status === 'failed') && (
        <FailureNotice
          project={project}
          code={isVideoMissing ? 'video/missing' : errorCode}
        />
      )}
      {corruptRecordCount > 0 && (
        <Notice
          tone="warning"
          title={t('projectDetail.corruptRecords.title', {
            count: corruptRecordCount,
          })}
          message={t('projectDetail.corruptRecords.message')}
        />
      )}
      {stopReason !== 'user' && (
        <Notice message={t(`projectDetail.stopReasons.${stopReason}`)} />
      )}
    </>
  );
}
