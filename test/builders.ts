import type { Bird, LocalizedText, Recording } from '@/catalog/types';
import type { ReviewCard } from '@/practice/schedule';
import type { QuizRound } from '@/quiz/session';

function buildText(text: string): LocalizedText {
  return { de: text, en: text, fr: text };
}

export function buildRecording(birdId: string, overrides: Partial<Recording> = {}): Recording {
  const id = overrides.id ?? `${birdId}-${overrides.type ?? 'song'}`;
  return {
    id,
    birdId,
    file: `${birdId}/${id}.mp3`,
    durationSec: 10,
    type: 'song',
    origin: 'synthesized',
    credit: 'Pirol',
    license: 'project',
    sourceUrl: null,
    spectrogramFile: `${birdId}/${id}.webp`,
    spectrogramMaxHz: 8000,
    localStatus: 'bundled',
    ...overrides,
  };
}

/** A bird of its own family, with one song and one call. */
export function buildBird(id: string, overrides: Partial<Bird> = {}): Bird {
  return {
    id,
    scientificName: id,
    edition: 'light',
    family: id,
    names: buildText(id),
    aliases: { de: [], en: [], fr: [], scientific: [] },
    wikiTitles: buildText(id),
    lengthCm: 14,
    wingspanCm: 22,
    habitat: buildText('Gardens'),
    habitatTags: ['garden'],
    songDescription: buildText('Whistles'),
    mnemonic: buildText('Tweet'),
    presentMonths: [3, 4, 5],
    singingMonths: [4],
    similarBirdIds: [],
    learningOrder: 1,
    imageFile: `${id}/image.webp`,
    thumbnailFile: `${id}/thumbnail.webp`,
    imageOrigin: 'illustration',
    imageCredit: 'Pirol',
    imageLicense: 'project',
    imageSourceUrl: null,
    imageAspectRatio: 1.5,
    focusX: 0.5,
    focusY: 0.5,
    recordings: [buildRecording(id), buildRecording(id, { type: 'call' })],
    ...overrides,
  };
}

/** The ids are bird-1, bird-2 and so on, in learning order. */
export function buildBirds(birdCount: number): Bird[] {
  return Array.from({ length: birdCount }, (_, index) =>
    buildBird(`bird-${index + 1}`, { learningOrder: index + 1 }),
  );
}

export function buildRound(overrides: Partial<QuizRound>): QuizRound {
  return {
    sessionId: 'session',
    index: 0,
    targetBirdIds: [],
    choiceBirdIds: [],
    selectedBirdIds: [],
    tracks: [],
    replaysUsed: 0,
    checked: true,
    ...overrides,
  };
}

export function buildCard(overrides: Partial<ReviewCard> = {}): ReviewCard {
  return { stability: 3, difficulty: 3, reviewDay: 0, dueDay: 1, streak: 1, ...overrides };
}
