/** XML's white space. `\s` would also match bytes of multi-byte characters. */
export const SPACE = '[ \\t\\r\\n]';

/** Text that is the same before and after decoding and parsing: ASCII without `<` or `&`. */
export const ASCII_TEXT = '[^<&\\x80-\\uffff]*';
