import {parseAsin} from './asin';

it.each([
  ' b0test0001 ',
  'ASIN: B0TEST0001.',
  'https://www.amazon.com/dp/B0TEST0001',
  'amazon.ca/Magnetic-Tiles/dp/b0test0001/ref=sr_1_1?keywords=tiles',
  'https://smile.amazon.com/gp/product/B0TEST0001#reviews',
  'https://amazon.com/gp/aw/d/B0TEST0001?th=1',
  'https://amazon.com/gp/offer-listing/B0TEST0001',
  'https://amazon.com/exec/obidos/ASIN/B0TEST0001/tag',
  'https://amazon.com/o/asin/B0TEST0001',
  'Better than B0OTHER002:https://www.amazon.com/dp/B0TEST0001.',
])('finds the ASIN in "%s"', text => {
  expect(parseAsin(text)).toBe('B0TEST0001');
});

it.each(['199912345x', '1-9991-2345-X'])(
  'reads the ISBN-10 %s as an ASIN',
  text => {
    expect(parseAsin(text)).toBe('199912345X');
  },
);

it.each([
  'basketball',
  '1999123408',
  'B0TEST00012',
  'https://www.amazon.com/dp/B0TEST00012',
  'https://www.amazon.com/s?k=/dp/B0TEST0001',
  'https://notamazon.com/dp/B0TEST0001',
  'https://amazon.com.example.com/dp/B0TEST0001',
  'https://a.co/d/B0TEST0001',
])('finds no ASIN in "%s"', text => {
  expect(parseAsin(text)).toBeNull();
});
