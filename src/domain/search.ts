import type { Activity } from './activity';
import { findPack, type Catalogue } from './catalogue';
import { foldCaseAndDiacritics } from './text';

export type SearchIndex = { activity: Activity; title: string; fullText: string }[];

export function createSearchIndex(catalogue: Catalogue, activities: Activity[]): SearchIndex {
  return activities.map((activity) => {
    const title = foldCaseAndDiacritics(activity.title);
    const details = `${activity.instructions} ${findPack(catalogue, activity.packId)?.name ?? ''}`;
    return { activity, title, fullText: `${title} ${foldCaseAndDiacritics(details)}` };
  });
}

/** Returns the activities that contain every word of query, with title matches first. */
export function searchActivities(index: SearchIndex, query: string): Activity[] {
  const terms = foldCaseAndDiacritics(query).split(' ');
  const containsAllTerms = (text: string): boolean => terms.every((term) => text.includes(term));
  const titleMatches: Activity[] = [];
  const otherMatches: Activity[] = [];
  for (const { activity, title, fullText } of index) {
    if (containsAllTerms(title)) titleMatches.push(activity);
    else if (containsAllTerms(fullText)) otherMatches.push(activity);
  }
  return [...titleMatches, ...otherMatches];
}
