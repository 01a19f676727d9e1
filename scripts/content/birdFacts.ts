import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';
import { type BirdFacts, type ComparisonTip, HABITAT_TAGS } from '@/catalog/types';
import { readJsonFile } from './files';

const birdIdSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/, 'Expected lowercase words joined by hyphens');
const textSchema = z.string().trim().min(1);
const textListSchema = z.array(textSchema);
const localizedTextSchema = z.strictObject({ de: textSchema, en: textSchema, fr: textSchema });
const monthsSchema = z.array(z.number().int().min(1).max(12));

const birdFactsSchema: z.ZodType<BirdFacts> = z.strictObject({
  id: birdIdSchema,
  scientificName: textSchema,
  edition: z.enum(['light', 'pro']),
  family: textSchema,
  names: localizedTextSchema,
  aliases: z.strictObject({
    de: textListSchema,
    en: textListSchema,
    fr: textListSchema,
    scientific: textListSchema,
  }),
  wikiTitles: localizedTextSchema,
  lengthCm: z.number().positive(),
  wingspanCm: z.number().positive(),
  habitat: localizedTextSchema,
  habitatTags: z.array(z.enum(HABITAT_TAGS)).min(1),
  songDescription: localizedTextSchema,
  mnemonic: localizedTextSchema,
  presentMonths: monthsSchema.min(1),
  singingMonths: monthsSchema,
  similarBirdIds: z.array(birdIdSchema),
  learningOrder: z.number().int().positive(),
});

const comparisonTipSchema: z.ZodType<ComparisonTip> = z.strictObject({
  birdIds: z.tuple([birdIdSchema, birdIdSchema]),
  tip: localizedTextSchema,
});

export function listBirdIds(contentDirectory: string): string[] {
  return fs
    .readdirSync(path.join(contentDirectory, 'birds'))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'))
    .sort();
}

export function readBirdFacts(contentDirectory: string): BirdFacts[] {
  return listBirdIds(contentDirectory).map((birdId) => {
    const filePath = path.join(contentDirectory, 'birds', `${birdId}.json`);
    const facts = readJsonFile(filePath, birdFactsSchema);
    if (facts.id !== birdId) throw new Error(`id=${facts.id} does not match the file name of ${filePath}`);
    return facts;
  });
}

export function readComparisonTips(contentDirectory: string): ComparisonTip[] {
  return readJsonFile(path.join(contentDirectory, 'comparisons.json'), z.array(comparisonTipSchema));
}
