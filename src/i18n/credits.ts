import type { TFunction } from 'i18next';
import { PROJECT_LICENSE } from '@/catalog/mediaIndex';
import type { Bird, Recording } from '@/catalog/types';

export function formatRecordingCredit(recording: Recording, t: TFunction): string {
  return appendLicense(
    t(`credits.origin.${recording.origin}`, { credit: recording.credit }),
    recording.license,
    t,
  );
}

export function formatImageCredit(bird: Bird, t: TFunction): string {
  return appendLicense(
    t(`credits.origin.${bird.imageOrigin}`, { credit: bird.imageCredit }),
    bird.imageLicense,
    t,
  );
}

function appendLicense(credit: string, license: string, t: TFunction): string {
  if (license === PROJECT_LICENSE) return credit;
  // The SPDX id CC-BY-SA-4.0 is written "CC BY-SA 4.0".
  const licenseName = license.replace('CC-', 'CC ').replace(/-(?=\d)/, ' ');
  return `${credit} · ${license === 'public-domain' ? t('credits.publicDomain') : licenseName}`;
}
