const LIGATURE_SPELLINGS: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae' };

/** Returns the comparison key of `name`: its lowercase letters and digits, without diacritics. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßœæ]/g, (ligature) => LIGATURE_SPELLINGS[ligature] ?? ligature)
    .replace(/[^\p{Ll}\p{Lo}\d]+/gu, '');
}

/** Returns one key per umlaut spelling: "Zaunkönig" gives "zaunkonig" and "zaunkoenig". */
export function getNameKeys(name: string): string[] {
  const expandedName = name.replace(/[äöü]/gi, '$&e');
  return (expandedName === name ? [name] : [name, expandedName]).map(normalizeName);
}

export function splitWords(name: string): string[] {
  return name.split(/[\s’'-]+/);
}
