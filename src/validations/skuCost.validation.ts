import * as v from 'valibot';

import {allowBlank, moneySchema} from './fields.validation';

/** A blank cost removes the one that was entered. */
export const skuCostFormSchema = v.object({unitCost: allowBlank(moneySchema)});
