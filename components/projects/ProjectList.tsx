import {useScrollToTop} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type ListRenderItem} from 'react-native';
import type {Project, ProjectSortOrder} from '../../models';
import {
  searchProjects,
  sortProjects,
} from '../../services/projects/searchProjects';
import {
  Button,
  EmptyState,
  PageHeading,
  useColumnStyle,
  useDeleteProject,
  useOpenTab,
  useRootNavigation,
} from '../generic';
import {NoProjects} from './NoProjects';
import {ProjectNotices} from './ProjectNotices';
import {ProjectRow} from './ProjectRow';
import {ProjectTotals} from './ProjectTotals';
import {SearchField} from './SearchField';

type ProjectListProps = {projects: Project[]; sortOrder: ProjectSortOrder};

/** The mounted part of the list, in viewport heights. Each row holds gesture handlers and an image. */
const WINDOW_SIZE = 7;

export function ProjectList({
  projects,
  sortOrder,
}: ProjectListProps): ReactElement {
  const {t, i18n} = useTranslation();
  const navigation = useRootNavigation();
  const openTab = useOpenTab();
  const deleteProject = useDeleteProject();
  const columnStyle = useColumnStyle();
  const listRef = useRef<FlatList<Project>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const hasProjects = projects.length > 0;
  if (!hasProjects && query !== '') {
    setQuery('');
  }
  useScrollToTop(listRef);

  const sortedProjects = useMemo(
    () => sortProjects(projects, sortOrder, i18n.language),
    [projects, sortOrder, i18n.language],
  );
  const visibleProjects = useMemo(
    () => searchProjects(sortedProjects, deferredQuery),
    [sortedProjects, deferredQuery],
  );

  const openProject = useCallback(
    ({id, status}: Project) =>
      status === 'recording'
        ? openTab('Record')
        : navigation.navigate('ProjectDetail', {projectId: id}),
    [navigation, openTab],
  );
  const renderRow = useCallback<ListRenderItem<Project>>(
    ({item}) => (
      <ProjectRow
        project={item}
        onOpen={openProject}
        onDelete={deleteProject}
      />
    ),
    [openProject, deleteProject],
  );

  const noResults = (
    <EmptyState
      isInline
      icon={SearchX}
      tone="neutral"
      title={t('projects.search.noResultsTitle')}
      message={t('projects.search.noResultsMessage', {
        query: deferredQuery.trim(),
      })}>
      <Button
        variant="tonal"
        label={t('projects.search.showAll')}
        onPress={() => setQuery('')}
      />
    </EmptyState>
  );

  return (
    <FlatList
      ref={listRef}
      data={visibleProjects}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={columnStyle}
      ListHeaderComponent={
        <>
          {hasProjects && (
            <PageHeading>{t('common.tabs.projects')}</PageHeading>
          )}
          {hasProjects && <SearchField query={query} onChange={setQuery} />}
          <ProjectNotices />
        </>
      }
      ListEmptyComponent={hasProjects ? noResults : <NoProjects />}
      ListFooterComponent={
        visibleProjects.length > 0 ? (
          <ProjectTotals
            projects={visibleProjects}
            isFiltered={visibleProjects.length < projects.length}
          />
        ) : undefined
      }
    />
  );
}
