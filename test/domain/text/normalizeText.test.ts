import { getNameKey, normalizeSearchText, truncateText } from '@/domain/text';

describe('getNameKey', () => {
  it.each(['7b', '7B ', ' 7 B', '７Ｂ'])('gives %j the key of "7B"', (name) => {
    expect(getNameKey(name)).toBe(getNameKey('7B'));
  });

  it.each([
    ['7A', '7Å'],
    ['Year 1 2', 'Year 12'],
  ])('keeps %j and %j apart', (firstName, secondName) => {
    expect(getNameKey(firstName)).not.toBe(getNameKey(secondName));
  });
});

describe('normalizeSearchText', () => {
  it.each([
    ['ÉNERGIE', 'energie'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['ДРОБИ', 'дроби'],
    ['Newton’s  laws', "newton's laws"],
  ])('folds %j to %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('truncateText', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateText('a💧', 2)).toBe('a');
  });
});
