import {uniq} from 'es-toolkit';

import {formatMoney} from '../../../models/pricing/money';
import {getKnownValue} from '../../../models/product/remoteData';
import type {Verdict} from '../../../models/verdict/verdict';
import type {Product} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';

/** For example "M · Teal". Returns the title if Amazon gives no size, color or style. */
export function describeVariation({variation, title}: Product): string {
  return (
    joinDetails(uniq([variation?.size, variation?.color, variation?.style])) ||
    title
  );
}

/** For example "$25.00 · 9 offers". */
export function describePriceAndOffers({listing}: Verdict): string {
  const price = getKnownValue(listing.price);
  if (price === null) {
    return '';
  }
  return joinDetails([
    formatMoney(price.amount, listing.product.currency),
    price.offerCount !== null && formatCount(price.offerCount, 'offer'),
  ]);
}
