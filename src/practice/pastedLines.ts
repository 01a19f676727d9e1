const LINE_BREAKS = /[\n\r\v\f\u0085\u2028\u2029]+/g;
/** Includes the byte order mark, the soft hyphen and zero-width characters. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;
/** `normalize` takes quadratic time in the length of a run of combining marks. */
const LONG_MARK_RUN = /\p{M}{8,}/gu;
const QUOTES = /["“”„«»]/g;
const SPACES = /[^\S\t\n]+/g;
/** "a.", "IV.", a check mark "x" or a bullet "o". Markers without letters need no removal. */
const ALPHABETIC_LIST_MARKER = /^[\t ]*(?:[a-z]\.|[ivx]{1,5}[.)]|[IVX]{1,5}[.)]|[oxX])[\t ]/gm;
/** "3x", "x3", "2 Ex." and "4 ind.". */
const COUNT = /\b(?:\d{1,4} ?(?:x|ex|ind)|x ?\d{1,4})\b/gi;
const DATE_WITH_MONTH_NAME =
  /\d[. -]{1,2}(?:jan|f[eé][bv]|m[aä][riy]|a[pv]r|ju[inl]|aug|aoû|sep|o[ck]t|nov|d[eé][cz])\p{L}{0,6}[. -]{1,2}20\d\d/giu;
/** "L.", "Linnaeus, 1758" or "(C. L. Brehm, 1820)" after the species epithet in group 1. */
const AUTHOR_CITATION = /( [a-z]{3,}) \(?(?:(?:\p{Lu}[\p{L}.]{0,20},? (?:& )?){1,4}1[789]\d\d|L\.)\)?/gu;
/** A column whose text, in group 1, has the form of a scientific name. */
const SCIENTIFIC_NAME_COLUMN = / ?[\t;,|] ?([A-Z][a-z]+ [a-z]+(?:a|i|is|um|us))(?= ?(?:[\t;,|]|$))/gm;

/** Splits `text` into lines without formatting, counts, dates and author citations. */
export function extractLines(text: string): string[] {
  return (
    text
      .replace(FORMAT_CHARACTERS, '')
      .replace(LONG_MARK_RUN, '')
      .normalize('NFC')
      .replace(LINE_BREAKS, '\n')
      .replace(QUOTES, '')
      .replace(SPACES, ' ')
      .replace(ALPHABETIC_LIST_MARKER, '')
      .replace(COUNT, '')
      .replace(DATE_WITH_MONTH_NAME, '')
      .replace(AUTHOR_CITATION, '$1')
      // Parentheses keep a scientific name in the same entry as the name in the preceding column.
      .replace(SCIENTIFIC_NAME_COLUMN, ' ($1)')
      .split('\n')
  );
}
