import {updateParameters} from '../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectParameters} from '../../store/records.selectors';
import type {UserParameters} from '../../types/api';

/** Returns a function that builds a `SettingRow`'s `value` and `onSave` for a parameter. */
export function useParameterField() {
  const dispatch = useAppDispatch();
  const parameters = useAppSelector(selectParameters);

  return function getParameterProps<Name extends keyof UserParameters>(
    name: Name,
  ) {
    return {
      value: parameters[name],
      onSave: (value: UserParameters[Name]) =>
        dispatch(updateParameters({[name]: value})),
    };
  };
}
