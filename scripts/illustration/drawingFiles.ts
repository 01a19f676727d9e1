import { readFileSync } from 'node:fs';
import path from 'node:path';
import { type Plumage, plumageSchema } from './plumageSchema';
import { parseElement } from './svgDocument';

const ILLUSTRATIONS_DIRECTORY = path.join(__dirname, '../../content/illustrations');

function readDrawingFile(relativePath: string): string {
  return readFileSync(path.join(ILLUSTRATIONS_DIRECTORY, relativePath), 'utf8');
}

export function readSvg(name: string): Element {
  return parseElement(readDrawingFile(`${name}.svg`));
}

export function readPlumage(birdId: string): Plumage {
  return plumageSchema.parse(JSON.parse(readDrawingFile(`plumage/${birdId}.json`)));
}
