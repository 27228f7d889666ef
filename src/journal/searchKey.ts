// Accents, Hebrew points and Arabic vowel marks. Marks that spell a different
// sound, such as Indic vowel signs and Japanese voicing marks, stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u065f\u0670\ufe0f]/g;

const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
};
const VARIANTS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/**
 * Text with case, accents and spacing evened out. Entries store theirs, so a
 * change here needs a migration that rewrites `journal_entry.search_key`.
 */
export const searchKey = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(VARIANTS, variant => PLAIN_FORMS[variant] ?? variant)
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
