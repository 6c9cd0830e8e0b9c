import { truncateText } from '../truncateText';

describe('truncateText', () => {
  it('keeps text of exactly maxLength', () => {
    expect(truncateText('Hütte', 5)).toBe('Hütte');
  });

  it('cuts longer text at maxLength, counting line breaks', () => {
    expect(truncateText('ab\ncdef', 5)).toBe('ab\ncd');
  });

  it.each([
    ['a surrogate pair', '🥾'],
    ['a combining accent', 'u\u0308'],
    ['a skin tone', '👍🏽'],
    ['a flag', '🇦🇹'],
    ['a joined emoji', '👨‍👩‍👧'],
  ])('does not split %s at any length', (_, character) => {
    for (let keptLength = 0; keptLength < character.length; keptLength++) {
      expect(truncateText(`ab${character}cd`, 2 + keptLength)).toBe('ab');
    }
    expect(truncateText(`ab${character}cd`, 2 + character.length)).toBe(`ab${character}`);
  });
});
