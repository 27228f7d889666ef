const DIGIT = /\p{Nd}/u;

/** Rewrites the digits of any script as 0 to 9. */
export function asciiDigits(text: string): string {
  return Array.from(text.normalize('NFKC'), character => {
    if (!DIGIT.test(character)) {
      return character;
    }
    // Unicode keeps each script's digits in one run that starts at its zero.
    const code = character.codePointAt(0) ?? 0;
    let zero = code;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) {
      zero -= 1;
    }
    return String((code - zero) % 10);
  }).join('');
}
