import type { MediaImageEntry, MediaIndex, RecordingEntry } from './mediaIndex';

export const LANGUAGES = ['de', 'en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

export const HABITAT_TAGS = ['garden', 'forest', 'farmland', 'wetland', 'coast', 'mountain'] as const;
export type HabitatTag = (typeof HABITAT_TAGS)[number];

/** The content of content/birds/<id>.json. Months are 1–12. */
export type BirdFacts = {
  id: string;
  scientificName: string;
  edition: 'light' | 'pro';
  family: string;
  names: LocalizedText;
  aliases: Record<Language | 'scientific', string[]>;
  wikiTitles: LocalizedText;
  lengthCm: number;
  wingspanCm: number;
  habitat: LocalizedText;
  habitatTags: HabitatTag[];
  songDescription: LocalizedText;
  mnemonic: LocalizedText;
  presentMonths: number[];
  singingMonths: number[];
  similarBirdIds: string[];
  /** Rank from 1; daily practice introduces lower ranks first. */
  learningOrder: number;
};

export type Recording = RecordingEntry & { localStatus: 'bundled' | 'downloaded' | 'missing' };

/** A playable bird. The first recording is its most characteristic sound. */
export type Bird = BirdFacts & Omit<MediaImageEntry, 'birdId'> & { recordings: [Recording, ...Recording[]] };

/** An entry of content/comparisons.json: how to tell two birds apart by ear. */
export type ComparisonTip = { birdIds: [string, string]; tip: LocalizedText };

/** The export of generated/catalog.ts: facts for all birds, media for the Light birds. */
export type BundledCatalog = {
  birds: BirdFacts[];
  comparisonTips: ComparisonTip[];
  media: MediaIndex;
  /** Maps each file path in `media` to its Metro asset id. */
  assetIds: Record<string, number>;
};
