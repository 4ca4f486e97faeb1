import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../generic';

type NoStepsProps = {
  isRegenerating: boolean;
  onAdd(): void;
  onRegenerate(): void;
};

export function NoSteps({
  isRegenerating,
  onAdd,
  onRegenerate,
}: NoStepsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={ListOrdered}
      title={t('guideEditor.empty.title')}
      message={t('guideEditor.empty.message')}>
      <Button
        label={t('guideEditor.frame.addTitle')}
        icon={Plus}
        onPress={onAdd}
      />
      <Button
        label={t('guideEditor.actions.regenerate')}
        icon={RefreshCw}
        variant="tonal"
        isLoading={isRegenerating}
        onPress={onRegenerate}
      />
    </EmptyState>
  );
}
