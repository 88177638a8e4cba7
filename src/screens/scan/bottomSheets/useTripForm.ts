import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {formatDecimalInput} from '../../../components/purchase/purchaseValues';
import {type Form, useForm} from '../../../hooks/useForm';
import {useCurrentTrip} from '../../../hooks/useTrip';
import {formatMoneyInput} from '../../../models/pricing/money';
import type {Trip} from '../../../models/scans/trip';
import {createList} from '../../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {getDefaultListName} from '../../../store/purchases.thunks';
import {selectParameters} from '../../../store/records.selectors';
import {endTrip, saveTrip} from '../../../store/trips/trips.thunks';
import {
  type TripFormOutput,
  tripFormSchema,
  type TripFormValues,
} from '../../../validations/scan.validation';
import {useDefaultList} from '../useDefaultList';

/** Holds the trip form. `trip` is the one that was in progress on mount, if any. */
export function useTripForm(onDone: () => void) {
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const parameters = useAppSelector(selectParameters);
  const list = useDefaultList();
  const [trip] = useState(useCurrentTrip());

  const form: Form<TripFormValues> = useForm({
    schema: tripFormSchema,
    initialValues: {
      storeName: trip?.storeName ?? '',
      listId: list?.id ?? null,
      newListName: list ? null : getDefaultListName(),
      discountPercent: trip?.discountPercent ?? '0',
      extraDiscountPercent: formatDecimalInput(
        trip?.extraDiscountPercent ?? null,
      ),
      salesTaxPercent: formatDecimalInput((trip ?? parameters).salesTaxPercent),
      flatPrice: formatMoneyInput(trip?.flatPrice ?? null, currency),
      condition: trip?.condition ?? null,
    },
    onSubmit: submitTrip,
  });
  const ending = useMutation({
    mutationFn: (endedTrip: Trip) => dispatch(endTrip(endedTrip)),
    onSuccess: onDone,
  });

  async function submitTrip({
    newListName,
    ...settings
  }: TripFormOutput): Promise<void> {
    const listId =
      settings.listId ??
      (await dispatch(createList(newListName ?? '', currency)));
    // Selects a new list, so that retrying a failed save creates no second one.
    form.setValues({listId, newListName: null});
    await dispatch(saveTrip({...settings, listId}));
    onDone();
  }

  return {form, trip, ending};
}
