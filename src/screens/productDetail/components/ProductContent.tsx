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
import {
  getKnownValue,
  hasFailed,
  isLoading,
} from '../../../models/product/remoteData';
import type {Condition} from '../../../types/api';
import {
  type CalculatorOptions,
  useProfitCalculator,
} from '../profit/useProfitForm';
import {DetailNotice} from './DetailNotice';
import {MarketCard} from './MarketCard';
import {OffersRow} from './OffersRow';
import {EligibilityAlert, MarketAlerts} from './ProductAlerts';
import {
  ProductBottomSheet,
  type ProductBottomSheetName,
} from './ProductBottomSheet';
import {ProductFooter} from './ProductFooter';
import {ProductHeader} from './ProductSummary';
import {ProfitCard} from '../profit/ProfitCard';
import {ResearchButtons} from './ResearchButtons';

export function ProductContent(props: CalculatorOptions) {
  const {verdict, error, onRetry, onInputsChange} = props;
  const {condition} = verdict.inputs;
  const {product, price, offers} = verdict.listing;
  const detail =
    price.status === 'known'
      ? {
          ...product,
          condition,
          price: price.value?.amount ?? null,
          priceSource: price.value?.source ?? null,
          offerSummary: getKnownValue(offers),
          fetchedAt: price.fetchedAt,
        }
      : undefined;
  const isLoadingDetail = isLoading(price) || isLoading(offers);
  const hasDetailFailed = hasFailed(price) || hasFailed(offers);
  const navigation = useRootNavigation();
  const savePreferences = useSavePreferences();
  const openLink = useOpenLink();
  const restrictionState = useRestriction(product.asin, condition);
  const approvalUrl = restrictionState.restriction?.approvalUrl;
  const openApprovalPage = approvalUrl ? () => openLink(approvalUrl) : null;
  const calculator = useProfitCalculator(props);
  const profitCardRef = useRef<ViewHandle>(null);
  const [sheetName, setBottomSheetName] =
    useState<ProductBottomSheetName | null>(null);

  function openSheet(name: ProductBottomSheetName): void {
    Keyboard.dismiss();
    setBottomSheetName(name);
  }

  function closeBottomSheet(): void {
    setBottomSheetName(null);
  }

  function changeCondition(newCondition: Condition): void {
    if (newCondition !== condition) {
      onInputsChange({condition: newCondition, sellPrice: null});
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
          isLoadingDetail={isLoadingDetail}
        />
        <DetailNotice
          detail={detail}
          error={hasDetailFailed ? error : null}
          onRetry={onRetry}
        />
        <RestrictionNotice restriction={restrictionState.restriction} />
        <EligibilityAlert
          listing={verdict.listing}
          onRetry={hasDetailFailed ? undefined : onRetry}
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
          isLoading={isLoadingDetail}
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
