/** A flag, or a code point with its accents, skin tone and joined emoji. Hermes has no Segmenter. */
const CHARACTER = /\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|\u200d.?)*/gsu;

/** Returns the longest prefix of whole characters whose String length is at most maxLength. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  let length = 0;
  // Two more code units show whether the character at the limit continues past it.
  for (const character of text.slice(0, maxLength + 2).match(CHARACTER) ?? []) {
    if (length + character.length > maxLength) {
      break;
    }
    length += character.length;
  }
  return text.slice(0, length);
}
