import { FIELD_ERROR_CODES, LANGUAGES, REFUSAL_STATUSES } from '@adey/core';
import { createFormControl } from 'react-hook-form';
import { formatBirr, getErrorMessage, i18n, setFormErrors } from '.';
import { am } from './am';
import { en } from './en';

function flattenStrings(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const englishStrings = new Map(flattenStrings(en));
const amharicStrings = new Map(flattenStrings(am));
const PLACEHOLDER = /{{.*?}}/g;

function findAmharicKeys(predicate: (amharic: string, english: string, key: string) => boolean) {
  return [...amharicStrings.keys()].filter((key) =>
    predicate(amharicStrings.get(key)!, englishStrings.get(key) ?? '', key),
  );
}

describe('translations', () => {
  it('has the same keys in Amharic as in English', () => {
    expect([...amharicStrings.keys()].sort()).toEqual([...englishStrings.keys()].sort());
  });

  it('has Ethiopic text wherever the English string has a word', () => {
    const untranslatedKeys = findAmharicKeys(
      (amharic, english) =>
        /[a-z]{2}/.test(english.replace(PLACEHOLDER, '')) && !/[\u1200-\u137F]/.test(amharic),
    );
    expect(untranslatedKeys).toEqual([]);
  });

  it('keeps every English placeholder in Amharic', () => {
    const incompleteKeys = findAmharicKeys((amharic, english) =>
      (english.match(PLACEHOLDER) ?? []).some((placeholder) => !amharic.includes(placeholder)),
    );
    expect(incompleteKeys).toEqual([]);
  });

  it.each(LANGUAGES)('translates every refusal and field error code into %s', (language) => {
    const keys = [
      ...Object.keys(REFUSAL_STATUSES).map((code) => `refusals.${code}`),
      ...FIELD_ERROR_CODES.map((code) => `fields.${code}`),
    ];
    expect(keys.filter((key) => !i18n.getResource(language, 'translation', key))).toEqual([]);
  });

  it.each([
    ['en', 0, '0 stars'],
    ['en', 1, '1 star'],
    ['am', 0, '0 ኮከብ'],
    ['am', 2, '2 ኮከቦች'],
  ])('chooses the %s plural form for %d', (lng, count, expected) => {
    expect(i18n.t('common.rating.stars', { lng, count })).toBe(expected);
  });

  it('groups the digits of a birr amount', async () => {
    await i18n.changeLanguage('am');
    expect(formatBirr(7630)).toBe('7,630 ብር');
  });
});

describe('getErrorMessage', () => {
  it('translates the code of a refusal into the current language', async () => {
    await i18n.changeLanguage('am');
    expect(getErrorMessage({ code: 'wrong_pin' })).toBe(am.refusals.wrong_pin);
  });

  it.each([new TypeError('x is undefined'), { code: 'unknown_code' }, { code: 'toString' }, null])(
    'gives the general message for %p',
    (error) => {
      expect(getErrorMessage(error)).toBe(en.refusals.internal_error);
    },
  );
});

describe('setFormErrors', () => {
  function applyRefusal(fields: object) {
    const { getValues } = createFormControl({ defaultValues: { rider: { phone: '' } } });
    const setError = jest.fn();
    setFormErrors({ getValues, setError }, { code: 'invalid_input', fields });
    return setError.mock.calls;
  }

  it('puts a field error on the nested field of the same path', () => {
    expect(applyRefusal({ 'rider.phone': 'invalid_phone' })).toEqual([
      ['rider.phone', { message: 'invalid_phone' }],
    ]);
  });

  it('uses the root error when the form has none of the refused fields', () => {
    expect(applyRefusal({ id: 'invalid' })).toEqual([['root', { message: 'invalid_input' }]]);
  });
});
