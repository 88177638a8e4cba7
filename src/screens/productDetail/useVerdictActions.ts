import {useEffect, useEffectEvent} from 'react';

import type {VerdictActionHandlers} from '../../components/product/VerdictReasons';
import {useOpenLink} from '../../hooks/useOpenLink';
import {getKnownValue} from '../../models/product/remoteData';
import type {Verdict} from '../../models/verdict/verdict';
import type {VerdictAction} from '../../types/verdictAction';
import type {ProductBottomSheetName} from './components/ProductBottomSheet';
import type {InputEditor} from './inputs/useInputEditor';

interface VerdictActionOptions {
  verdict: Verdict;
  editor: InputEditor;
  openBottomSheet: (name: ProductBottomSheetName) => void;
  retry: () => void;
  /** Runs on mount. */
  initialAction: VerdictAction | undefined;
}

/** Returns what each reason's button does on Product Detail. */
export function useVerdictActions({
  verdict,
  editor,
  openBottomSheet,
  retry,
  initialAction,
}: VerdictActionOptions): VerdictActionHandlers {
  const openLink = useOpenLink();
  const restriction = getKnownValue(verdict.listing.restriction);
  const approvalUrl =
    restriction?.status === 'approval_available'
      ? restriction.approvalUrl
      : null;

  const handlers: VerdictActionHandlers = {
    retry,
    link: () => openBottomSheet('sellerLink'),
    relink: () => openBottomSheet('sellerLink'),
    checkApproval:
      approvalUrl === null ? undefined : () => openLink(approvalUrl),
    enterWeight: () => editor.form.weightFieldRef.current?.focus(),
    enterPostage: () => editor.form.postageFieldRef.current?.focus(),
    confirmPack: () => openBottomSheet('pack'),
    changeCondition: () => openBottomSheet('condition'),
    selfShip: () => editor.changeScanInputs({fulfillmentChannel: 'merchant'}),
    showVariations: () => openBottomSheet('variations'),
  };

  const runInitialAction = useEffectEvent(() => {
    if (initialAction) {
      handlers[initialAction]?.();
    }
  });
  useEffect(() => runInitialAction(), []);

  return handlers;
}
