import fc from 'fast-check';
import { normalizeCode, normalizeContact, normalizePhone } from './contact';
import { getLicenceDaysLeft, isIsoDay, isLicenceValid } from './licence';
import { normalizePlate } from './plate';
import { scrubText } from './scrub-text';
import { getTextError, normalizeText } from './typed-text';

describe('normalizePhone', () => {
  const TYPED_NUMBERS = [
    '0911 23 45 67',
    '911234567',
    '251911234567',
    '00251 91 123 4567',
    '+251 (0)911-234-567',
    '\u202a+251\u00a091\u2011123\u20114567\u202c',
    '\u200e0911.234.567\u200f',
  ];

  it.each(TYPED_NUMBERS)('accepts %s', (text) => {
    expect(normalizePhone(text)).toBe('+251911234567');
  });

  it.each(TYPED_NUMBERS)('accepts %s with 7 in place of 9', (text) => {
    expect(normalizePhone(text.replace('9', '7'))).toBe('+251711234567');
  });

  it.each(['', '091123456', '09112345678', '0111234567', '+254711234567', '0911a34567'])(
    'refuses %j',
    (text) => {
      expect(normalizePhone(text)).toBeNull();
    },
  );
});

describe('normalizeContact', () => {
  it('ignores the case and outer spaces of an e-mail address', () => {
    expect(normalizeContact(' Hana.B+taxi@Example.COM\n')).toBe('hana.b+taxi@example.com');
  });

  it.each([
    'hana@',
    '@example.com',
    'hana@example',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b',
    `${'a'.repeat(250)}@example.com`,
  ])('refuses %j', (text) => expect(normalizeContact(text)).toBeNull());
});

describe('normalizeCode', () => {
  it('removes the spaces of a pasted code', () => {
    expect(normalizeCode(' 012 345\n')).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a'])('refuses %s', (text) => {
    expect(normalizeCode(text)).toBeNull();
  });
});

describe('normalizePlate', () => {
  it.each(['3-AA-B12345', '3 አ.አ B12345', 'A1', '1-2-3-4-5-6-7-8-9-0'])('keeps %s', (text) => {
    expect(normalizePlate(text)).toBe(text);
  });

  it('removes direction marks and extra spaces, and uses upper case', () => {
    expect(normalizePlate('\u200e 3  aa b12345 ')).toBe('3 AA B12345');
  });

  it.each(['A', '- A -', '12345678901', '<b>12</b>'])('refuses %s', (text) => {
    expect(normalizePlate(text)).toBeNull();
  });
});

describe('typed text', () => {
  it.each(['ሰ', '🚕'])('counts %s as one character', (character) => {
    expect(getTextError(character.repeat(40), { maxLength: 40 })).toBeNull();
    expect(getTextError(character.repeat(41), { maxLength: 40 })).toBe('too_long');
  });

  it.each(['a\0b', 'a\ud83db'])('refuses %j, which PostgreSQL cannot store', (text) => {
    expect(getTextError(text, { maxLength: 40 })).toBe('invalid');
  });

  it('treats invisible text as missing', () => {
    expect(getTextError(' \u200e\u200b ', { maxLength: 40 })).toBe('required');
  });

  it('keeps line breaks only in multiline text', () => {
    expect(normalizeText('a\r\nb')).toBe('a b');
    expect(normalizeText('a\r\nb', true)).toBe('a\nb');
  });

  it('is unchanged by a second normalisation', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('licence dates', () => {
  it.each(['2027-02-29', '2027-13-01', '2027-04-31', '0000-01-01', '2027-1-1'])(
    'refuses %s',
    (text) => {
      expect(isIsoDay(text)).toBe(false);
    },
  );

  it('is valid until midnight in Addis Ababa', () => {
    expect(isLicenceValid('2028-02-29', new Date('2028-02-29T20:59:59.999Z'))).toBe(true);
    expect(isLicenceValid('2028-02-29', new Date('2028-02-29T21:00:00.000Z'))).toBe(false);
  });

  it('counts the days left from the Addis day', () => {
    expect(getLicenceDaysLeft('2027-04-01', new Date('2027-03-01T21:00:00Z'))).toBe(30);
  });
});

describe('scrubText', () => {
  it.each([
    '251911234567',
    '0911 23 45 67',
    'hana@example.com',
    '9.0108',
    '482913',
    'https://adey.example/follow/abc',
    'Zm9vYmFyYmF6cXV4MTIzNA',
  ])('removes %s', (secret) =>
    expect(scrubText(`Failed for ${secret} again`)).toBe('Failed for [redacted] again'),
  );

  it('keeps a constraint name', () => {
    expect(scrubText('violates "trips_one_live_per_driver"')).toContain(
      'trips_one_live_per_driver',
    );
  });
});
