import {useState} from 'react';

import {useAppSelector} from '../../store/hooks';
import {selectListItems, selectLists} from '../../store/records.selectors';
import {spacing} from '../../theme/layout';
import type {Currency} from '../../types/api';
import {ChipGroup} from '../forms/ChipGroup';
import {TextField} from '../forms/TextField';
import {Notice} from '../ui/feedback/Notice';
import {getDefaultListName} from './purchaseValues';
import type {PurchaseForm} from './usePurchaseForm';

const NEW_LIST_OPTION = {value: null, label: 'New list', icon: 'add'} as const;

interface ListFieldProps {
  form: PurchaseForm;
  currency: Currency;
  asin: string | null;
  isEditing: boolean;
}

export function ListField({form, currency, asin, isEditing}: ListFieldProps) {
  const {listId, newListName} = form.values;
  const [initialListId] = useState(listId);
  const listOptions = useAppSelector(selectLists)
    .filter(list => list.currency === currency)
    .map(list => ({value: list.id, label: list.name}));
  const isAlreadyInList = useAppSelector(
    state =>
      listId !== null &&
      (!isEditing || listId !== initialListId) &&
      selectListItems(state, listId).some(item => item.asin === asin),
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
          // The preselected list and "New list" are in view without scrolling.
          options={[
            ...listOptions.filter(option => option.value === initialListId),
            NEW_LIST_OPTION,
            ...listOptions.filter(option => option.value !== initialListId),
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
      {isAlreadyInList && !form.isSubmitting && !form.isSubmitted && (
        <Notice
          tone="accent"
          icon="information-circle"
          text="Already in this list. Saving adds another row."
        />
      )}
    </>
  );
}
