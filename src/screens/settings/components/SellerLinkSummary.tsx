import {StyleSheet, View} from 'react-native';

import {MARKETPLACE_LABELS} from '../../../components/sellerLink/marketplaceText';
import {AppText} from '../../../components/ui/AppText';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {useColors} from '../../../context/appearance.context';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {useAppSelector} from '../../../store/hooks';
import {selectAccount} from '../../../store/profile.slice';
import {radius, size, spacing} from '../../../theme/layout';
import {joinDetails} from '../../../utils/text';

const STATUS_LABELS = {linked: 'Linked', expired: 'Expired'};

interface SellerLinkSummaryProps {
  onLink: () => void;
  onManage: () => void;
}

/** The header's content: the state of the seller link, and who is signed in. */
export function SellerLinkSummary({onLink, onManage}: SellerLinkSummaryProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const {email, sellerLink} = useAppSelector(selectAccount);
  const {status, marketplaceId} = sellerLink;
  const isUnlinked = status === 'unlinked';

  return (
    <Row gap={spacing.gap}>
      {!isLargeText && (
        <View style={[styles.icon, {backgroundColor: colors.surfaceRaised}]}>
          <Icon name={status === 'linked' ? 'link' : 'unlink'} size={24} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="control">
          {isUnlinked
            ? 'Amazon not linked'
            : joinDetails([
                MARKETPLACE_LABELS[marketplaceId].storeName,
                STATUS_LABELS[status],
              ])}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {email}
        </AppText>
      </View>
      <Touchable
        aria-label={isUnlinked ? 'Link account' : 'Manage'}
        hitSlop={5}
        onPress={isUnlinked ? onLink : onManage}
        style={[styles.button, {backgroundColor: colors.text}]}>
        <AppText variant="captionStrong" color="background">
          {isUnlinked ? 'Link' : 'Manage'}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: size.input,
    height: size.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: {flex: 1, gap: 2},
  button: {
    minWidth: 64,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radius.pill,
  },
});
