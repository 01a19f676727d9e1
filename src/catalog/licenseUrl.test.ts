import { getLicenseUrl } from './licenseUrl';

it.each([
  ['CC-BY-SA-4.0', 'https://creativecommons.org/licenses/by-sa/4.0/'],
  ['CC0-1.0', 'https://creativecommons.org/publicdomain/zero/1.0/'],
  ['public-domain', null],
])('links %s to %s', (license, expected) => {
  expect(getLicenseUrl(license)).toBe(expected);
});
