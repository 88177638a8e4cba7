import {useMutation} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';

import {AppText} from '../ui/AppText';
import {Sheet} from './BottomSheet';
import {SheetActions} from './BottomSheetActions';
import {useDoubleTapGuard} from './useDoubleTapGuard';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
}

/** Asks before a destructive action, and shows the failure if it fails. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  onConfirm,
  children,
}: ConfirmSheetProps) {
  const isGuarded = useDoubleTapGuard();
  const confirmation = useMutation({mutationFn: onConfirm});
  return (
    <Sheet
      title={title}
      footer={
        <SheetActions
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
    </Sheet>
  );
}
