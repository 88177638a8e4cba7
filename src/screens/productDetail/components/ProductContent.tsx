import {useDeferredValue, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {BottomSheetModal} from '../../../components/bottomSheet/BottomSheetModal';
import type {ViewHandle} from '../../../components/forms/FormScrollView';
import {RateLimitHint} from '../../../components/product/RateLimitHint';
import {VerdictReasons} from '../../../components/product/VerdictReasons';
import {getVerdictAppearance} from '../../../components/product/verdictText';
import {VerdictTitle} from '../../../components/product/VerdictTitle';
import {OwnStockCard} from '../../../components/sales/OwnershipRows';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {Screen} from '../../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../../components/ui/screen/ScreenContent';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {ScanInputs} from '../../../models/scans/scan';
import type {Verdict} from '../../../models/verdict/verdict';
import {useAppSelector} from '../../../store/hooks';
import {selectOwnedProduct} from '../../../store/sales/sales.selectors';
import type {VerdictAction} from '../../../types/verdictAction';
import {useInputEditor} from '../inputs/useInputEditor';
import {OffersCard} from '../offers/OffersCard';
import {ProfitCard} from '../profit/ProfitCard';
import {HistoryCard} from '../rankHistory/HistoryCard';
import {useVerdictActions} from '../useVerdictActions';
import {MarketCard} from './MarketCard';
import {MoreOptionsCard} from './MoreOptionsCard';
import {
  ProductBottomSheet,
  type ProductBottomSheetName,
} from './ProductBottomSheet';
import {ProductChips} from './ProductChips';
import {ProductFooter} from './ProductFooter';
import {ProductSummary} from './ProductSummary';
import {ResearchButtons} from './ResearchButtons';
import {SavedFiguresNotice} from './SavedFiguresNotice';

interface ProductContentProps {
  verdict: Verdict;
  inputs: ScanInputs;
  supplier: string | undefined;
  initialAction: VerdictAction | undefined;
  /** The error of a failed part. */
  error: Error | null;
  onRetry: () => void;
  onInputsChange: (changes: Partial<ScanInputs>) => void;
}

/** Product Detail for a product whose catalog data is known. */
export function ProductContent({
  verdict,
  inputs,
  supplier,
  initialAction,
  error,
  onRetry,
  onInputsChange,
}: ProductContentProps) {
  const {product} = verdict.listing;
  const {label, gradient} = getVerdictAppearance(verdict);
  const hasRetryInHeader = verdict.reasons.some(({code}) => code === 'failed');
  const navigation = useRootNavigation();
  const ownedProduct = useAppSelector(state =>
    selectOwnedProduct(state, product.asin),
  );
  const profitCardRef = useRef<ViewHandle>(null);
  const [bottomSheetName, setBottomSheetName] =
    useState<ProductBottomSheetName | null>(null);
  const editor = useInputEditor(verdict, inputs, onInputsChange);
  const actionHandlers = useVerdictActions({
    verdict,
    editor,
    openBottomSheet,
    retry: onRetry,
    initialAction,
  });
  // The lower cards mount after the first frame, which they would delay.
  // `initialAction` runs on mount, and may focus one of their fields.
  const hasAllCards = useDeferredValue(true, initialAction !== undefined);
  useAnnouncement(verdict.isFinal ? label : undefined);

  function openBottomSheet(name: ProductBottomSheetName): void {
    Keyboard.dismiss();
    setBottomSheetName(name);
  }

  function closeBottomSheet(): void {
    setBottomSheetName(null);
  }

  return (
    <Screen
      title="Product"
      gradient={gradient}
      titleContent={<VerdictTitle verdict={verdict} />}
      headerContent={
        <VerdictReasons verdict={verdict} actionHandlers={actionHandlers} />
      }
      onBack={navigation.goBack}
      footer={
        <ProductFooter
          isSkip={verdict.status === 'skip'}
          onAdd={() => openBottomSheet('addItem')}
        />
      }>
      <ScreenScrollView
        testID="product-detail"
        keyboardTargetRef={profitCardRef}>
        <ProductSummary product={product} />
        <ProductChips
          verdict={verdict}
          onOpenBottomSheet={openBottomSheet}
          onRetry={onRetry}
        />
        <SavedFiguresNotice price={verdict.listing.price} />
        <MarketCard verdict={verdict} />
        {hasAllCards && (
          <>
            <ProfitCard
              ref={profitCardRef}
              verdict={verdict}
              form={editor.form}
              quantity={inputs.quantity}
              onEditDiscount={() => openBottomSheet('discount')}
            />
            <ErrorNotice
              error={error}
              onRetry={hasRetryInHeader ? undefined : onRetry}
            />
            <RateLimitHint
              error={error}
              onLink={() => openBottomSheet('sellerLink')}
            />
            <ResearchButtons
              onOpenRankHistory={() => openBottomSheet('rankHistory')}
              onOpenEbay={() => openBottomSheet('ebay')}
              onCheckApproval={actionHandlers.checkApproval}
            />
            {ownedProduct?.sales && (
              <OwnStockCard
                sales={ownedProduct.sales}
                onPress={() => openBottomSheet('ownership')}
              />
            )}
            <HistoryCard product={product} />
            <OffersCard
              verdict={verdict}
              onSelect={editor.selectOffer}
              onRetry={onRetry}
            />
            <MoreOptionsCard
              lastPurchase={ownedProduct?.purchases[0]}
              verdict={verdict}
              editor={editor}
              onOpenBottomSheet={openBottomSheet}
            />
          </>
        )}
      </ScreenScrollView>
      <BottomSheetModal
        isOpen={bottomSheetName !== null}
        onClose={closeBottomSheet}>
        {bottomSheetName && (
          <ProductBottomSheet
            name={bottomSheetName}
            verdict={verdict}
            editor={editor}
            ownedProduct={ownedProduct}
            supplier={supplier}
            onClose={closeBottomSheet}
          />
        )}
      </BottomSheetModal>
    </Screen>
  );
}
