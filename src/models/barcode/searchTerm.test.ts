import {parseSearchTerm} from './searchTerm';

it.each([
  [' lego 40123455 ', {type: 'title', title: 'lego 40123455'}],
  ['b0test0001', {type: 'asin', asin: 'B0TEST0001'}],
  ['Look! a.co/d/4xYz?ref=1', {type: 'shortLink', url: 'https://a.co/d/4xYz'}],
  ['978-1-9991-2340-6', {type: 'barcode', gtins: ['09781999123406']}],
  ['UPC 036000291452, blue', {type: 'barcode', gtins: ['00036000291452']}],
  ['ISBN-13: 978-1999123406', {type: 'barcode', gtins: ['09781999123406']}],
  [
    'Filter 1999123409 https://a.co/d/4xYz',
    {type: 'shortLink', url: 'https://a.co/d/4xYz'},
  ],
  ['078073003501', {type: 'error', error: 'sharedUpc'}],
  ['036000291453', {type: 'error', error: 'unreadableBarcode'}],
  ['https://example.com/tiles', {type: 'error', error: 'unknownLink'}],
  [' xq ', {type: 'error', error: 'tooShort'}],
])('classifies "%s"', (text, expectedTerm) => {
  expect(parseSearchTerm(text)).toEqual(expectedTerm);
});
