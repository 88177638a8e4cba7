import type Big from 'big.js';

import type {Tone} from '../../theme/colors';

export function getProfitTone(profit: Big | null): Tone {
  if (profit === null || profit.eq(0)) {
    return 'neutral';
  }
  return profit.gt(0) ? 'success' : 'danger';
}
