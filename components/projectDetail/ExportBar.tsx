import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, useRootNavigation} from '../generic';

export function ExportBar({projectId}: {projectId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ActionBar>
      <Button
        label={t('projectDetail.export')}
        icon={Share}
        isExpanded
        onPress={() => navigation.navigate('Export', {projectId})}
      />
    </ActionBar>
  );
}
