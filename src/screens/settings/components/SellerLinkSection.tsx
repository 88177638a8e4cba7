import {Badge} from '../../../components/ui/Badge';
import {Button} from '../../../components/ui/Button';
import {IconTile} from '../../../components/ui/IconTile';
import {Row} from '../../../components/ui/Row';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import {MARKETPLACES} from '../../../models/marketplace';
import {useAppSelector} from '../../../store/hooks';
import {selectSellerLink} from '../../../store/profile.slice';
import {formatFullDate} from '../../../utils/calendarDate';
import {SettingsSection} from './SettingsSection';

const TITLE = 'Amazon seller account';

interface SellerLinkSectionProps {
  onLink: () => void;
  onUnlink: () => void;
}

export function SellerLinkSection({onLink, onUnlink}: SellerLinkSectionProps) {
  const {status, marketplaceId, linkedAt} = useAppSelector(selectSellerLink);

  if (status === 'unlinked') {
    return (
      <SettingsSection title={TITLE}>
        <SummaryRow
          leading={<IconTile icon="link-outline" tone="neutral" />}
          title="Not linked"
          subtitle="Link to see what you're allowed to sell."
        />
        <Button label="Link account" isCompact onPress={onLink} />
      </SettingsSection>
    );
  }

  const isExpired = status === 'expired';
  return (
    <SettingsSection title={TITLE}>
      <SummaryRow
        leading={
          <IconTile
            icon="link-outline"
            tone={isExpired ? 'warning' : 'success'}
          />
        }
        title={MARKETPLACES[marketplaceId].name}
        subtitle={
          isExpired
            ? 'Relink to check restrictions.'
            : linkedAt && `Linked ${formatFullDate(linkedAt)}`
        }>
        {isExpired ? (
          <Badge label="Expired" tone="warning" icon="alert-circle" />
        ) : (
          <Badge label="Linked" tone="success" icon="checkmark" />
        )}
      </SummaryRow>
      <Row>
        <Button
          label="Relink"
          variant={isExpired ? 'primary' : 'secondary'}
          isCompact
          isWide
          onPress={onLink}
        />
        <Button
          label="Unlink"
          variant="secondaryDestructive"
          isCompact
          isWide
          onPress={onUnlink}
        />
      </Row>
    </SettingsSection>
  );
}
