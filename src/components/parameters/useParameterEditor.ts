import {pickBy} from 'es-toolkit';
import {useState} from 'react';

import {updateParameters} from '../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectParameters} from '../../store/records.selectors';
import type {UserParameters} from '../../types/api';

/**
 * Returns the parameters as they were on mount, and a function that saves only
 * the values that differ from them, so that another phone's edits survive.
 */
export function useParameterEditor(onSaved: () => void) {
  const dispatch = useAppDispatch();
  const [parameters] = useState(useAppSelector(selectParameters));

  async function saveParameters(
    values: Partial<UserParameters>,
  ): Promise<void> {
    const changes = pickBy(values, (value, name) => value !== parameters[name]);
    if (Object.keys(changes).length > 0) {
      await dispatch(updateParameters(changes));
    }
    onSaved();
  }

  return {parameters, saveParameters};
}
