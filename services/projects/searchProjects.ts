import type {Project, ProjectSortOrder} from '../../models';
import {foldText} from '../text/foldText';

/** Returns the projects whose title or steps contain every word of `query`, ignoring case, accents and quotes. */
export function searchProjects(projects: Project[], query: string): Project[] {
  const words = foldText(query)
    .split(/[\s"'“”„‘’«»]+/)
    .filter(Boolean);
  if (words.length === 0) {
    return projects;
  }
  return projects.filter(({title, searchText}) => {
    const foldedTitle = foldText(title);
    return words.every(
      word => foldedTitle.includes(word) || searchText.includes(word),
    );
  });
}

export function sortProjects(
  projects: Project[],
  order: ProjectSortOrder,
  languageTag: string,
): Project[] {
  // ISO 8601 UTC timestamps sort chronologically as strings.
  const newestFirst = [...projects].sort(
    (first, second) =>
      Number(first.createdAt < second.createdAt) -
      Number(first.createdAt > second.createdAt),
  );
  switch (order) {
    case 'newest':
      return newestFirst;
    case 'oldest':
      return newestFirst.reverse();
    case 'duration':
      return newestFirst.sort(
        (first, second) => second.durationMs - first.durationMs,
      );
    case 'title': {
      const collator = new Intl.Collator(languageTag, {numeric: true});
      return newestFirst.sort((first, second) =>
        collator.compare(first.title, second.title),
      );
    }
  }
}
