import {buildItem} from '../../testing/factories';
import {type ItemOrder, sortItems} from './itemOrder';

const ITEMS = [
  // Cost 50.00, profit 35.00, ROI 70%.
  buildItem({
    title: 'tiles',
    quantity: 5,
    expirationDate: '2027-09-01',
    createdAt: '2027-01-02T10:00:00.000Z',
  }),
  // Cost 60.00, profit unknown.
  buildItem({
    title: 'Vase',
    quantity: 6,
    feeEstimate: null,
    createdAt: '2027-01-01T10:00:00.000Z',
  }),
  // Cost 2.00, profit 15.00, ROI 750%.
  buildItem({
    title: 'Éclair',
    buyCost: '2.00',
    expirationDate: '2027-03-01',
    createdAt: '2027-01-03T10:00:00.000Z',
  }),
];

it.each<[ItemOrder, string[]]>([
  ['newest', ['Éclair', 'tiles', 'Vase']],
  ['oldest', ['Vase', 'tiles', 'Éclair']],
  ['profit', ['tiles', 'Éclair', 'Vase']],
  ['roi', ['Éclair', 'tiles', 'Vase']],
  ['cost', ['Vase', 'tiles', 'Éclair']],
  ['expiration', ['Éclair', 'tiles', 'Vase']],
  ['title', ['Éclair', 'tiles', 'Vase']],
])('sorts by %s as %j', (order, expectedTitles) => {
  expect(sortItems(ITEMS, order).map(item => item.title)).toEqual(
    expectedTitles,
  );
});
