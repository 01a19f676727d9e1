const SOFT_HYPHEN = '\u00AD';
const COMPOUND_PARTS =
  /([a-zäöüß]{2})(hammer|ammer|baumläufer|beißer|birken|braunelle|bussard|drossel|fischer|grasmücke|häher|hähnchen|hänfling|kehlchen|könig|kreuzschnabel|meise|regenpfeifer|rotschwanz|sänger|schmätzer|schnäbler|schnäpper|schnepfe|schwalbe|specht|sperling|taucher|zeisig)/g;

/** Adds soft hyphens to compound names, so that a narrow column breaks "Wintergoldhähnchen" between its parts. */
export function hyphenateName(name: string): string {
  return name.replace(COMPOUND_PARTS, `$1${SOFT_HYPHEN}$2`);
}
