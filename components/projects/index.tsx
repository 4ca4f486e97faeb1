import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PROJECT_SORT_ORDERS} from '../../models';
import {
  HeaderButton,
  OptionSheet,
  Screen,
  useAction,
  useProjects,
  useServices,
  useSettings,
} from '../generic';
import {ProjectList} from './ProjectList';

export function ProjectsScreen(): ReactElement {
  const {t} = useTranslation();
  const projects = useProjects();
  const {projectSortOrder} = useSettings();
  const [updateSettings] = useAction(
    useServices().storage.settings.updateSettings,
  );
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  return (
    <Screen
      headerRight={
        projects.length > 0 && (
          <HeaderButton
            icon={ArrowDownUp}
            label={t('projects.sort.title')}
            onPress={() => setIsSortSheetOpen(true)}
          />
        )
      }>
      <ProjectList projects={projects} sortOrder={projectSortOrder} />
      <OptionSheet
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        title={t('projects.sort.title')}
        options={PROJECT_SORT_ORDERS.map(value => ({
          value,
          label: t(`projects.sort.orders.${value}`),
        }))}
        value={projectSortOrder}
        onChange={order => updateSettings({projectSortOrder: order})}
      />
    </Screen>
  );
}
