import {useQuery} from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toAppError, type Project} from '../../../models';
import {
  Button,
  EmptyState,
  ErrorState,
  NoticeStrip,
  ProgressBar,
  ProjectGuard,
  Screen,
  useCloseScreen,
  usePlatformComponents,
  useServices,
} from '../../generic';
import type {RootScreenProps} from '../../routes';
import {CloseButton} from '../CloseButton';

function GuidePreview({project}: {project: Project}): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const {HtmlView} = usePlatformComponents();
  const closeScreen = useCloseScreen();
  const [fraction, setFraction] = useState<number>();
  // The document embeds its images and is outdated by any edit, so it is never cached.
  const {
    data: html,
    error,
    refetch,
  } = useQuery({
    queryKey: ['guidePreview', project.id],
    queryFn: ({signal}) =>
      services.exports.buildPreviewHtml(project.id, {
        signal,
        onProgress: setFraction,
      }),
    staleTime: Infinity,
    gcTime: 0,
  });
  const errorCode = error ? toAppError(error).code : undefined;

  if (errorCode === 'export/no-steps') {
    return (
      <EmptyState
        icon={EyeOff}
        tone="neutral"
        title={t('guideEditor.preview.emptyTitle')}
        message={t('guideEditor.preview.emptyMessage')}>
        <Button
          label={t('common.back')}
          variant="tonal"
          onPress={closeScreen}
        />
      </EmptyState>
    );
  }
  if (errorCode) {
    return <ErrorState code={errorCode} onRetry={refetch} />;
  }
  if (html === undefined) {
    return (
      <EmptyState
        icon={Eye}
        title={t('guideEditor.preview.loadingTitle')}
        message={t('guideEditor.preview.loadingMessage')}>
        <ProgressBar
          fraction={fraction}
          label={t('guideEditor.preview.loadingTitle')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <NoticeStrip
        message={
          project.suggestedMaskCount > 0
            ? t('guideEditor.preview.unreviewed', {
                count: project.suggestedMaskCount,
              })
            : t('common.detectionWarning')
        }
      />
      <HtmlView
        html={html}
        accessibilityLabel={t('guideEditor.preview.document')}
      />
    </>
  );
}

/** The HTML guide as an export with masks would write it. */
export function GuidePreviewScreen({
  route,
}: RootScreenProps<'GuidePreview'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ProjectGuard projectId={route.params.projectId}>
      {project => (
        <Screen
          title={t('guideEditor.preview.title')}
          headerLeft={<CloseButton />}>
          <GuidePreview project={project} />
        </Screen>
      )}
    </ProjectGuard>
  );
}
