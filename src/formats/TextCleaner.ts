import { MAX_DESCRIPTION_LENGTH } from '../constants/limits';
import { truncateText } from '../utils/truncateText';
import { removeForbiddenCharacters } from './xml/removeForbiddenCharacters';

/** With the white space around it. The lookbehind keeps the search linear. */
const LINE_BREAK = /(?<!\s)\s*\n\s*/g;

/** Fits a file's text to the app's fields, and counts the texts that it shortens. */
export class TextCleaner {
  truncatedTextCount = 0;

  cleanName(name: string, maxLength: number): string {
    return this.cleanText(name.replace(LINE_BREAK, ' '), maxLength);
  }

  cleanDescription(description: string): string {
    return this.cleanText(description, MAX_DESCRIPTION_LENGTH);
  }

  private cleanText(rawText: string, maxLength: number): string {
    // Some devices pad names with NUL, at which SQLite ends a string.
    const text = removeForbiddenCharacters(rawText).trim();
    if (text.length > maxLength) {
      this.truncatedTextCount++;
    }
    return truncateText(text, maxLength).trimEnd();
  }
}
