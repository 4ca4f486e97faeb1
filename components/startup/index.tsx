import {useQuery} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {toAppError, type ErrorCode} from '../../models';
import type {PlatformServices} from '../../services/interfaces';
import {Button, describeError, EmptyState, ServicesContext} from '../generic';
import {ProjectsSkeleton} from '../projects/ProjectsSkeleton';
import {loadServices} from './loadServices';
import {StandalonePage} from './StandalonePage';

type StartupProps = {platform: PlatformServices; children: ReactNode};

type StartupFailureProps = {code: ErrorCode; onRetry(): void};

function StartupFailure({code, onRetry}: StartupFailureProps): ReactElement {
  const {t} = useTranslation();
  const {title, remedy, message} = describeError(code);
  if (code === 'storage/newer-version') {
    return <EmptyState icon={CircleArrowUp} title={title} message={remedy} />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t('common.startFailed')}
      message={message}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Starts the services and provides them to `children`. */
export function Startup({platform, children}: StartupProps): ReactElement {
  const {
    data: services,
    error,
    refetch,
  } = useQuery({
    queryKey: ['services'],
    queryFn: () => loadServices(platform),
    staleTime: 'static',
    structuralSharing: false,
  });
  if (services) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  return (
    <StandalonePage>
      {error ? (
        <StartupFailure code={toAppError(error).code} onRetry={refetch} />
      ) : (
        <ProjectsSkeleton />
      )}
    </StandalonePage>
  );
}
