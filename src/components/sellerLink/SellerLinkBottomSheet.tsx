import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {usePlatform} from '../../context/platform.context';
import {useSession} from '../../context/session.context';
import {useShowToast} from '../../context/toast.context';
import {MARKETPLACE_IDS} from '../../models/marketplace';
import {createSellerLink} from '../../services/sellerLink.service';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import {saveSellerLink} from '../../store/profile.thunks';
import {joinDetails} from '../../utils/text';
import {BottomSheet} from '../bottomSheet/BottomSheet';
import {OptionList} from '../forms/OptionList';
import {ErrorNotice} from '../sync/ErrorNotice';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {MARKETPLACE_LABELS} from './marketplaceText';

const MARKETPLACE_OPTIONS = MARKETPLACE_IDS.map(marketplaceId => {
  const {name, storeName, currencyName} = MARKETPLACE_LABELS[marketplaceId];
  return {
    value: marketplaceId,
    label: name,
    description: joinDetails([storeName, currencyName]),
  };
});

export function SellerLinkBottomSheet({onClose}: {onClose: () => void}) {
  const {authBrowser} = usePlatform();
  const {apiClient} = useSession();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const currentLink = useAppSelector(selectSellerLink);
  const [marketplaceId, setMarketplaceId] = useState(currentLink.marketplaceId);

  const linking = useMutation({
    mutationFn: async () => {
      const link = await createSellerLink(
        apiClient,
        authBrowser,
        marketplaceId,
      );
      if (link) {
        await dispatch(saveSellerLink(link));
        onClose();
        showToast({text: 'Seller account linked'});
      }
    },
  });

  return (
    <BottomSheet
      title="Link your seller account"
      subtitle="Where do you sell?"
      footer={
        <>
          <ErrorNotice error={linking.error} />
          <Button
            label={
              linking.isPending ? 'Waiting for Amazon…' : 'Continue to Amazon'
            }
            isLoading={linking.isPending}
            onPress={linking.mutate}
          />
        </>
      }>
      <OptionList
        label="Marketplace"
        options={MARKETPLACE_OPTIONS}
        value={marketplaceId}
        onChange={setMarketplaceId}
      />
      <AppText variant="caption" color="textMuted">
        Aisleworth uses the link to check prices, fees and what you may sell,
        and to read your sales and stock for Reports. It never changes anything
        in your account.
      </AppText>
    </BottomSheet>
  );
}
