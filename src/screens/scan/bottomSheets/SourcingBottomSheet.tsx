import {useMutation} from '@tanstack/react-query';
import {xor} from 'es-toolkit';
import {useState} from 'react';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {BottomSheetActions} from '../../../components/confirmation/BottomSheetActions';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import type {SourcingType} from '../../../models/preferences';
import {setCategoryMaxRank} from '../../../store/edits.thunks';
import {useAppDispatch} from '../../../store/hooks';
import {savePreferences} from '../../../store/profile.thunks';
import {selectParameters} from '../../../store/records.selectors';
import type {AppThunk} from '../../../store/store';
import {formatNumber} from '../../../utils/number';

const BOOK_CATEGORY = 'Books';
const USED_BOOK_MAX_RANK = 1_000_000;

export const SOURCING_OPTIONS = [
  {
    type: 'clearance',
    icon: 'pricetags-outline',
    label: 'Clearance',
    description: "Start a trip, and the store's discount applies to every scan",
  },
  {
    type: 'usedBooks',
    icon: 'book-outline',
    label: 'Used books',
    description: `Books start as Used, good, with a rank limit of ${formatNumber(USED_BOOK_MAX_RANK)}`,
  },
  {
    type: 'wholesale',
    icon: 'cube-outline',
    label: 'Wholesale',
    description: "Check a supplier's whole price sheet from the Search tab",
  },
] as const;

export function SourcingBottomSheet({onClose}: {onClose: () => void}) {
  const dispatch = useAppDispatch();
  const [selectedTypes, setSelectedTypes] = useState<SourcingType[]>([]);
  const saving = useMutation({
    mutationFn: () => dispatch(saveSourcingTypes(selectedTypes)),
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      title="What do you source?"
      subtitle="Choose all that apply"
      footer={
        <BottomSheetActions
          label="Save"
          isDisabled={selectedTypes.length === 0}
          isLoading={saving.isPending}
          error={saving.error}
          onPress={saving.mutate}
        />
      }>
      <GroupedCard isInset>
        {SOURCING_OPTIONS.map(({type, icon, label, description}) => {
          const isSelected = selectedTypes.includes(type);
          return (
            <ListRow
              key={type}
              role="checkbox"
              aria-checked={isSelected}
              icon={icon}
              title={label}
              subtitle={description}
              maxSubtitleLines={3}
              onPress={() => setSelectedTypes(xor(selectedTypes, [type]))}>
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                size={24}
                color={isSelected ? 'accent' : 'textMuted'}
              />
            </ListRow>
          );
        })}
      </GroupedCard>
    </BottomSheet>
  );
}

/** Saves `sourcingTypes` and their defaults. A rank limit that the user already has for books stays. */
function saveSourcingTypes(sourcingTypes: SourcingType[]): AppThunk {
  return async (dispatch, getState) => {
    if (sourcingTypes.includes('usedBooks')) {
      if (!(BOOK_CATEGORY in selectParameters(getState()).maxRankByCategory)) {
        await dispatch(setCategoryMaxRank(BOOK_CATEGORY, USED_BOOK_MAX_RANK));
      }
      await dispatch(savePreferences({bookCondition: 'used_good'}));
    }
    await dispatch(savePreferences({sourcingTypes}));
  };
}
