import Big from 'big.js';

import {formatMoney, formatSignedMoney, parseMoney} from './money';

describe('parseMoney', () => {
  it.each([
    ['2,55', '2.55'],
    ['2.55', '2.55'],
    ['$2.55', '2.55'],
    ['CA$2.55', '2.55'],
    ['2,55 $', '2.55'],
    ['.5', '0.50'],
    ['10.', '10.00'],
    [' 0 ', '0.00'],
    ['1,299', '1299.00'],
    ['1,299.99', '1299.99'],
    ['1.299,99', '1299.99'],
    ['1\u00a0299,99', '1299.99'],
  ])('reads %j as %s', (text, expectedAmount) => {
    expect(parseMoney(text)?.toFixed(2)).toBe(expectedAmount);
  });

  it.each([
    '1.2.3',
    '-4',
    '1e3',
    '',
    '.',
    '$',
    'ten',
    '2.555',
    '0,555',
    '12,34.5',
    '€5',
  ])('returns null for %j', text => {
    expect(parseMoney(text)).toBeNull();
  });
});

describe('formatMoney', () => {
  it.each([
    ['7', 'USD', '$7.00'],
    ['1234567.5', 'USD', '$1,234,567.50'],
    ['-1', 'USD', '-$1.00'],
    ['-0.001', 'USD', '$0.00'],
    ['35', 'CAD', 'CA$35.00'],
    [null, 'USD', '—'],
  ] as const)('formats %s %s as %s', (amount, currency, expectedText) => {
    expect(formatMoney(amount, currency)).toBe(expectedText);
  });
});

describe('formatSignedMoney', () => {
  it.each([
    ['7', '+$7.00'],
    ['0', '$0.00'],
    ['-7', '-$7.00'],
  ])('formats %s as %s', (amount, expectedText) => {
    expect(formatSignedMoney(new Big(amount), 'USD')).toBe(expectedText);
  });
});
