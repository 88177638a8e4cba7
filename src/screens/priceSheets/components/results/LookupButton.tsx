import {useDoubleTapGuard} from '../../../../components/bottomSheet/useDoubleTapGuard';
import {Button} from '../../../../components/ui/Button';
import {useShowError} from '../../../../hooks/useShowError';
import type {PriceSheet} from '../../../../types/api';
import {useCanLookUp} from '../../hooks/useCanLookUp';
import {usePriceSheetMutation} from '../../hooks/usePriceSheetApi';

const LABELS = {cancel: 'Cancel', resume: 'Resume', restart: 'Check again'};

interface LookupButtonProps {
  priceSheet: PriceSheet;
  action: keyof typeof LABELS;
}

/**
 * Cancels, resumes or restarts a lookup. Use `action` as its key: it ignores
 * presses just after it mounts, so a double tap on Resume does not cancel.
 */
export function LookupButton({priceSheet, action}: LookupButtonProps) {
  const showError = useShowError();
  const canLookUp = useCanLookUp(priceSheet);
  const isGuarded = useDoubleTapGuard();
  const mutation = usePriceSheetMutation(api => {
    switch (action) {
      case 'cancel':
        return api.cancelLookup(priceSheet.id);
      case 'resume':
        return api.resumeLookup(priceSheet.id);
      case 'restart':
        return api.startLookup(priceSheet, priceSheet.columnMapping);
    }
  });

  return (
    <Button
      label={LABELS[action]}
      variant={action === 'resume' ? 'primary' : 'secondary'}
      isCompact
      isDisabled={isGuarded || (action !== 'cancel' && !canLookUp)}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate(undefined, {onError: showError})}
    />
  );
}
