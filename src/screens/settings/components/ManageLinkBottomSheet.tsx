import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {MARKETPLACE_LABELS} from '../../../components/sellerLink/marketplaceText';
import {Badge} from '../../../components/ui/Badge';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {Row} from '../../../components/ui/Row';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import {useAppSelector} from '../../../store/hooks';
import {selectSellerLink} from '../../../store/profile.slice';
import {formatFullDate} from '../../../utils/calendarDate';

interface ManageLinkBottomSheetProps {
  onRelink: () => void;
  onUnlink: () => void;
}

export function ManageLinkBottomSheet({
  onRelink,
  onUnlink,
}: ManageLinkBottomSheetProps) {
  const {status, marketplaceId, linkedAt} = useAppSelector(selectSellerLink);

  return (
    <BottomSheet
      title="Your seller account"
      subtitle="Relink to change account or country"
      footer={
        <Row>
          <Button
            label="Unlink"
            variant="secondaryDestructive"
            isWide
            onPress={onUnlink}
          />
          <Button label="Relink" isWide onPress={onRelink} />
        </Row>
      }>
      <Card isInset>
        <SummaryRow
          icon="storefront-outline"
          title={MARKETPLACE_LABELS[marketplaceId].name}
          subtitle={linkedAt && `Linked ${formatFullDate(linkedAt)}`}>
          {status === 'linked' && (
            <Badge label="Linked" tone="success" icon="checkmark" />
          )}
          {status === 'expired' && (
            <Badge label="Expired" tone="warning" icon="alert-circle" />
          )}
        </SummaryRow>
      </Card>
    </BottomSheet>
  );
}
