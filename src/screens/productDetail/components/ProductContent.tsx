import type {UseQueryResult} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {BottomSheetModal} from '../../../components/bottomSheet/BottomSheetModal';
import type {ViewHandle} from '../../../components/forms/FormScrollView';
import {RestrictionNotice} from '../../../components/product/RestrictionNotice';
import {Screen} from '../../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../../components/ui/screen/ScreenContent';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {useRestriction} from '../../../hooks/useRestriction';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {isBook} from '../../../models/product/condition';
import type {Condition, Product, ProductDetail} from '../../../types/api';
import {useApprovalCheck} from '../useApprovalCheck';
import {type InitialInputs, useProfitCalculator} from '../useProfitCalculator';
import {useScanRecording} from '../useScanRecording';
import {DetailNotice} from './DetailNotice';
import {MarketCard} from './MarketCard';
import {OffersRow} from './OffersRow';
import {EligibilityAlert, MarketAlerts} from './ProductAlerts';
import {
  ProductBottomSheet,
  type ProductBottomSheetName,
} from './ProductBottomSheet';
import {ProductFooter} from './ProductFooter';
import {ProductHeader} from './ProductHeader';
import {ProfitCard} from './ProfitCard';
import {ResearchButtons} from './ResearchButtons';

interface ProductContentProps extends InitialInputs {
  product: Product;
  detailQuery: UseQueryResult<ProductDetail>;
  condition: Condition;
  onConditionChange: (condition: Condition) => void;
}

export function ProductContent({
  product,
  detailQuery,
  condition,
  onConditionChange,
  ...initialInputs
}: ProductContentProps) {
  const {data: detail, isPending: isLoadingDetail} = detailQuery;
  const navigation = useRootNavigation();
  const savePreferences = useSavePreferences();
  const openLink = useOpenLink();
  const restrictionState = useRestriction(product.asin, condition);
  const openApprovalPage = useApprovalCheck(
    restrictionState.restriction,
    condition,
  );
  const calculator = useProfitCalculator({
    product,
    detail,
    isLoadingDetail,
    ...initialInputs,
  });
  const profitCardRef = useRef<ViewHandle>(null);
  const [sheetName, setBottomSheetName] =
    useState<ProductBottomSheetName | null>(null);
  useScanRecording(calculator, condition);

  function openSheet(name: ProductBottomSheetName): void {
    Keyboard.dismiss();
    setBottomSheetName(name);
  }

  function closeBottomSheet(): void {
    setBottomSheetName(null);
  }

  function changeCondition(newCondition: Condition): void {
    if (newCondition !== condition) {
      onConditionChange(newCondition);
      calculator.setSellPrice(null);
    }
    if (isBook(product)) {
      savePreferences({bookCondition: newCondition});
    }
  }

  return (
    <Screen
      title="Product"
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'open-outline',
          label: 'Open on Amazon',
          onPress: () => openLink(product.listingUrl),
        },
      ]}
      footer={<ProductFooter onAdd={() => openSheet('addItem')} />}>
      <ScreenScrollView keyboardTargetRef={profitCardRef}>
        <ProductHeader
          product={product}
          restrictionState={restrictionState}
          condition={condition}
          unitsPerListing={calculator.figures.unitsPerListing}
          onOpenBottomSheet={openSheet}
        />
        <MarketCard
          product={product}
          detail={detail}
          isLoadingDetail={detailQuery.isFetching}
        />
        <DetailNotice detailQuery={detailQuery} />
        <RestrictionNotice restriction={restrictionState.restriction} />
        <EligibilityAlert
          asin={product.asin}
          isFailureHidden={detailQuery.isError}
        />
        <ProfitCard calculator={calculator} ref={profitCardRef} />
        <MarketAlerts product={product} detail={detail} />
        <ResearchButtons
          onOpenRankHistory={() => openSheet('rankHistory')}
          onOpenEbay={() => openSheet('ebay')}
          onCheckApproval={openApprovalPage}
        />
        <OffersRow
          detail={detail}
          isLoading={detailQuery.isFetching}
          onPress={() => openSheet('offers')}
        />
      </ScreenScrollView>
      <BottomSheetModal isOpen={sheetName !== null} onClose={closeBottomSheet}>
        <ProductBottomSheet
          name={sheetName}
          calculator={calculator}
          detail={detail}
          condition={condition}
          onConditionChange={changeCondition}
          onClose={closeBottomSheet}
        />
      </BottomSheetModal>
    </Screen>
  );
}
