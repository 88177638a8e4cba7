import {StyleSheet} from 'react-native';

import {useScanNavigation} from '../../../components/product/useScanNavigation';
import {AppText} from '../../../components/ui/AppText';
import {Placeholder} from '../../../components/ui/feedback/Placeholder';
import {GradientView} from '../../../components/ui/GradientView';
import {Icon, type IconName} from '../../../components/ui/Icon';
import {IconTile} from '../../../components/ui/IconTile';
import {ListRow} from '../../../components/ui/ListRow';
import {formatScanCode, type Scan} from '../../../models/scans/scan';
import type {GradientName} from '../../../theme/gradients';
import {spacing} from '../../../theme/layout';
import {useIsLookupPaused} from '../useIsLookupPaused';
import {ListingMetrics} from './ListingMetrics';
import {IMAGE_SIZE} from './ListingSummary';

/** The top of the card for a code with no verdict: pending, or without a listing. */
export function CodeSummary({scan}: {scan: Scan}) {
  const isLookupPaused = useIsLookupPaused();
  const {searchByTitle} = useScanNavigation();
  const code = formatScanCode(scan);
  const codeTile = (
    <IconTile icon="barcode-outline" tone="neutral" size={IMAGE_SIZE} />
  );

  if (scan.asins !== null) {
    return (
      <>
        <StatusBanner
          gradient="neutral"
          icon="help-circle"
          title="No listing"
        />
        <ListRow
          leading={codeTile}
          title={code}
          subtitle="Search by title"
          onPress={() => searchByTitle(scan)}
        />
      </>
    );
  }
  if (isLookupPaused) {
    return (
      <>
        <StatusBanner
          gradient="brand"
          icon="hourglass"
          title="Saved for later"
        />
        <ListRow
          leading={codeTile}
          title={code}
          subtitle="No verdict until it can be looked up. You can add it now."
        />
      </>
    );
  }
  return (
    <>
      <StatusBanner gradient="brand" icon="time" title="Looking up" />
      <ListRow
        leading={<Placeholder width={IMAGE_SIZE} height={IMAGE_SIZE} />}
        title={code}
        subtitle="Finding its listing on Amazon"
      />
      <ListingMetrics listing={null} />
    </>
  );
}

interface StatusBannerProps {
  gradient: GradientName;
  icon: IconName;
  title: string;
}

function StatusBanner({gradient, icon, title}: StatusBannerProps) {
  return (
    <GradientView gradient={gradient} style={styles.banner}>
      <Icon name={icon} size={28} color="text" />
      <AppText role="heading" variant="headline" isFitted>
        {title}
      </AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
  },
});
