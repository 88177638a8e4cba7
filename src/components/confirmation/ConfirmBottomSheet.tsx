import {useMutation} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';

import {BottomSheet} from '../bottomSheet/BottomSheet';
import {useDoubleTapGuard} from '../bottomSheet/useDoubleTapGuard';
import {AppText} from '../ui/AppText';
import {BottomSheetActions} from './BottomSheetActions';

interface ConfirmBottomSheetProps extends PropsWithChildren {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
}

/** Asks before a destructive action, and shows the failure if it fails. */
export function ConfirmBottomSheet({
  title,
  text,
  confirmLabel,
  onConfirm,
  children,
}: ConfirmBottomSheetProps) {
  const isGuarded = useDoubleTapGuard();
  const confirmation = useMutation({mutationFn: onConfirm});
  return (
    <BottomSheet
      title={title}
      footer={
        <BottomSheetActions
          label={confirmLabel}
          isDestructive
          isDisabled={isGuarded}
          isLoading={confirmation.isPending}
          error={confirmation.error}
          onPress={confirmation.mutate}
        />
      }>
      <AppText color="textMuted">{text}</AppText>
      {children}
    </BottomSheet>
  );
}
