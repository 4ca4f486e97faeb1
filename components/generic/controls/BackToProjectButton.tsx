import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRootNavigation} from '../hooks/useRootNavigation';
import {Button} from './Button';

export function BackToProjectButton({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Button
      label={t('common.backToProject')}
      variant="tonal"
      onPress={() => navigation.popTo('ProjectDetail', {projectId})}
    />
  );
}
