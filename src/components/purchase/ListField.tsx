import {sortBy} from 'es-toolkit';
import {useState} from 'react';

import type {FieldProps} from '../../hooks/useForm';
import {useAppSelector} from '../../store/hooks';
import {getDefaultListName} from '../../store/purchases.thunks';
import {selectLists} from '../../store/records.selectors';
import {spacing} from '../../theme/layout';
import type {Currency} from '../../types/api';
import {ChipGroup} from '../forms/ChipGroup';
import {TextField} from '../forms/TextField';

const NEW_LIST_OPTION = {value: null, label: 'New list', icon: 'add'} as const;
/** Keeps "New list" near the start of the row, however many lists there are. */
const NEW_LIST_OPTION_INDEX = 2;

/** Exactly one of the two is null. */
interface ListValues {
  listId: string | null;
  newListName: string | null;
}

interface ListFieldProps {
  form: {
    values: ListValues;
    setValues: (values: ListValues) => void;
    getFieldProps: (name: 'newListName') => FieldProps<string | null>;
  };
  currency: Currency;
}

/** Chooses an open list in `currency`, or names a new one. The preselected list comes first. */
export function ListField({form, currency}: ListFieldProps) {
  const {listId, newListName} = form.values;
  const [initialListId] = useState(listId);
  const lists = useAppSelector(selectLists).filter(
    list =>
      list.id === initialListId ||
      (list.currency === currency && !list.archived),
  );
  const listOptions = sortBy(lists, [list => list.id !== initialListId]).map(
    list => ({
      value: list.id,
      label: list.name,
    }),
  );

  function selectList(selectedId: string | null): void {
    form.setValues({
      listId: selectedId,
      newListName: selectedId === null ? getDefaultListName() : null,
    });
  }

  return (
    <>
      {listOptions.length > 0 && (
        <ChipGroup
          label="Buy list"
          isScrollable
          parentPadding={spacing.bottomSheetGutter}
          options={[
            ...listOptions.slice(0, NEW_LIST_OPTION_INDEX),
            NEW_LIST_OPTION,
            ...listOptions.slice(NEW_LIST_OPTION_INDEX),
          ]}
          value={listId}
          onChange={selectList}
        />
      )}
      {newListName !== null && (
        <TextField
          label="List name"
          selectTextOnFocus
          {...form.getFieldProps('newListName')}
          value={newListName}
        />
      )}
    </>
  );
}
