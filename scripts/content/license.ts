import { PROJECT_LICENSE } from '@/catalog/mediaIndex';

const LICENSE_ALIASES = new Map([
  ['CC0', 'CC0-1.0'],
  ['CC0-1.0', 'CC0-1.0'],
  ['CC-ZERO-1.0', 'CC0-1.0'],
  ['CC-MARK-1.0', 'public-domain'],
  ['PD', 'public-domain'],
  ['PUBLIC-DOMAIN', 'public-domain'],
  [PROJECT_LICENSE.toUpperCase(), PROJECT_LICENSE],
]);

const CREATIVE_COMMONS_URL =
  /^.*creativecommons\.org\/(?:licenses|publicdomain)\/(.+?)(?:\/(?:deed|legalcode).*|\/)?$/;
/** The optional suffix is the country of a ported license, as in CC-BY-SA-3.0-DE. */
const ATTRIBUTION_LICENSE_ID = /^CC-BY(-SA)?-\d\.\d(-[A-Z]{2})?$/;

/** Maps "CC BY-SA 4.0" (Wikimedia Commons) and the license URL (xeno-canto) to CC-BY-SA-4.0. */
function normalizeLicense(license: string): string {
  return license
    .trim()
    .replace(CREATIVE_COMMONS_URL, 'CC-$1')
    .toUpperCase()
    .replace(/[\s_/\p{Dash}]+/gu, '-');
}

/** Returns the term that rules out a paid app or an edited excerpt, if `license` has one. */
export function findLicenseRestriction(license: string): 'NonCommercial' | 'NoDerivatives' | null {
  const terms = normalizeLicense(license).split('-');
  if (terms.includes('NC')) return 'NonCommercial';
  if (terms.includes('ND')) return 'NoDerivatives';
  return null;
}

/** Returns the id that the media index stores. Throws for a license that the app cannot ship. */
export function parseLicense(license: string): string {
  const normalized = normalizeLicense(license);
  const licenseId = ATTRIBUTION_LICENSE_ID.test(normalized) ? normalized : LICENSE_ALIASES.get(normalized);
  if (licenseId === undefined) {
    throw new Error(
      `license="${license}" is not supported; expected CC0-1.0, public-domain, CC-BY-<version>, CC-BY-SA-<version> or ${PROJECT_LICENSE}`,
    );
  }
  return licenseId;
}
