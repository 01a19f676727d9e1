/** Returns the Creative Commons page for an SPDX id, or `null` for any other licence. */
export function getLicenseUrl(license: string): string | null {
  if (license === 'CC0-1.0') return 'https://creativecommons.org/publicdomain/zero/1.0/';
  const [, terms, version] = /^CC-([A-Z-]+)-(\d\.\d)$/.exec(license) ?? [];
  return terms ? `https://creativecommons.org/licenses/${terms.toLowerCase()}/${version}/` : null;
}
