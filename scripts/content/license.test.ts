import { findLicenseRestriction, parseLicense } from './license';

describe('parseLicense', () => {
  it.each([
    ['CC-BY-4.0', 'CC-BY-4.0'],
    ['CC BY-SA 4.0', 'CC-BY-SA-4.0'],
    ['cc by–sa\u00a02.5', 'CC-BY-SA-2.5'],
    ['CC BY-SA 3.0 de', 'CC-BY-SA-3.0-DE'],
    ['//creativecommons.org/licenses/by-sa/4.0/', 'CC-BY-SA-4.0'],
    ['https://creativecommons.org/publicdomain/zero/1.0/deed.en', 'CC0-1.0'],
    ['CC0', 'CC0-1.0'],
    ['Public domain', 'public-domain'],
    ['project', 'project'],
  ])('reads "%s" as %s', (license, expectedId) => {
    expect(parseLicense(license)).toBe(expectedId);
  });

  it.each(['All rights reserved', 'CC BY', 'CC-BY-NC-4.0'])('rejects "%s"', (license) => {
    expect(() => parseLicense(license)).toThrow(`license="${license}" is not supported`);
  });
});

describe('findLicenseRestriction', () => {
  it.each([
    ['CC-BY-NC-SA-4.0', 'NonCommercial'],
    ['https://creativecommons.org/licenses/by-nc/4.0/', 'NonCommercial'],
    ['CC BY-ND 2.0', 'NoDerivatives'],
    ['CC-BY-SA-4.0', null],
  ])('classifies "%s" as %s', (license, expectedRestriction) => {
    expect(findLicenseRestriction(license)).toBe(expectedRestriction);
  });
});
