import type { BirdFacts, Language } from './types';

export function getArticleUrl(bird: BirdFacts, language: Language): string {
  const title = bird.wikiTitles[language].replaceAll(' ', '_');
  return `https://${language}.wikipedia.org/wiki/${encodeURIComponent(title)}`;
}

export function isWikipediaUrl(url: string): boolean {
  return /^https:\/\/([a-z0-9-]+\.)*wikipedia\.org(\/|$)/i.test(url);
}
