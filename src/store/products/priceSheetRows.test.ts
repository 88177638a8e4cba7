import {buildMatch, buildRowResult} from '../../testing/priceSheetFactories';
import {startSyncedStore} from '../../testing/testSession';
import {createEvaluatedRowsSelector} from './priceSheetRows.selectors';
import {saveProductInputs} from './products.thunks';

it('prices a row as the whole pack once the user has confirmed that', async () => {
  const {store} = await startSyncedStore();
  const match = buildMatch({packSize: 2});
  const selectRows = createEvaluatedRowsSelector([
    buildRowResult({unitCost: '4.00', matches: [match]}),
  ]);
  const getBuyCost = () =>
    selectRows(store.getState())[0]?.verdict?.evaluation.buyCost?.toFixed(2);
  expect(getBuyCost()).toBe('8.00');

  await store.dispatch(
    saveProductInputs(match.product.asin, {unitsPerListing: 1}),
  );

  expect(getBuyCost()).toBe('4.00');
});
