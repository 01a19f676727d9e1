import { buildBird } from '../../test/builders';
import { getArticleUrl, isWikipediaUrl } from './wikipedia';

it('URL-encodes the title', () => {
  expect(getArticleUrl(buildBird('Mésange bleue'), 'fr')).toBe(
    'https://fr.wikipedia.org/wiki/M%C3%A9sange_bleue',
  );
});

it.each([
  ['https://de.m.wikipedia.org/wiki/Amsel', true],
  ['https://de.wikipedia.org.example.com/', false],
  ['https://de.wikipedia.org@example.com/', false],
  ['https://commons.wikimedia.org/', false],
])('classifies %s as Wikipedia: %p', (url, expected) => {
  expect(isWikipediaUrl(url)).toBe(expected);
});
