import { buildRecording } from '../../test/builders';
import { createI18n } from './createI18n';
import { formatRecordingCredit } from './credits';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import { resolveSystemLanguage } from './systemLanguage';

function mapToPlaceholders(value) {
  if (typeof value === 'string') return (value.match(/{{(?!count)\w+/g) ?? []).sort();
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, mapToPlaceholders(child)]));
}

it.each([
  ['de', de],
  ['fr', fr],
])('%s has the keys and placeholders of English', (_, translation) => {
  expect(mapToPlaceholders(translation)).toEqual(mapToPlaceholders(en));
});

it.each([
  ['fr', 0, '0 oiseau'],
  ['fr', 2, '2 oiseaux'],
  ['de', 0, '0 Vögel'],
  ['de', 1, '1 Vogel'],
  ['de', 2, '2 Vögel'],
])('in %s counts %d as "%s"', (language, count, expected) => {
  expect(createI18n(language).t('common.birdCount', { count })).toBe(expected);
});

it.each([
  [['de-CH'], 'de'],
  [['fr-BE'], 'fr'],
  [['it-IT'], 'en'],
  [['it-CH', 'fr-CH', 'de-CH'], 'fr'],
])('resolves the system languages %j to %s', (tags, expected) => {
  expect(resolveSystemLanguage(tags)).toBe(expected);
});

it.each([
  [{}, 'Synthesised voice: Pirol'],
  [{ origin: 'field', credit: 'A. Author', license: 'CC-BY-SA-4.0' }, 'Recording: A. Author · CC BY-SA 4.0'],
])('credits a recording with %j as "%s"', (overrides, expected) => {
  expect(formatRecordingCredit(buildRecording('robin', overrides), createI18n('en').t)).toBe(expected);
});
