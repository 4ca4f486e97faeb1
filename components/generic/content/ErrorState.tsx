import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ErrorCode} from '../../../models';
import {Button} from '../controls/Button';
import {describeError} from '../describeError';
import {EmptyState, type EmptyStateProps} from './EmptyState';

type ErrorStateProps = Pick<EmptyStateProps, 'isInline' | 'children'> & {
  code: ErrorCode | undefined;
  onRetry?(): void;
};

export function ErrorState({
  code,
  onRetry,
  isInline,
  children,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const {title, remedy} = describeError(code);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title}
      message={remedy}
      isInline={isInline}>
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}
