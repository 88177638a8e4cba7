import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {Row} from '../../../components/ui/Row';
import {useShowError} from '../../../hooks/useShowError';
import {isSheetActive} from '../../../models/priceSheets/priceSheetResults';
import {describeProgress} from '../../../models/priceSheets/priceSheetText';
import {useAppSelector} from '../../../store/hooks';
import {selectSellerLink} from '../../../store/profile.slice';
import {spacing} from '../../../theme/layout';
import type {PriceSheet} from '../../../types/api';
import {formatCount, formatNumber} from '../../../utils/number';
import {usePriceSheetMutation} from '../hooks/usePriceSheetApi';
import {ProgressBar} from './ProgressBar';

export function ProgressCard({sheet}: {sheet: PriceSheet}) {
  const showError = useShowError();
  const sellerLink = useAppSelector(selectSellerLink);
  const isActive = isSheetActive(sheet);
  const canResume =
    sellerLink.status === 'linked' && sellerLink.currency === sheet.currency;
  const statusMutation = usePriceSheetMutation(api =>
    isActive ? api.cancelSheet(sheet.id) : api.resumeSheet(sheet.id),
  );

  return (
    <Card style={styles.card}>
      <Row gap={spacing.gap}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {formatNumber(sheet.processedRowCount)} of{' '}
            {formatCount(sheet.rowCount, 'row')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {describeProgress(sheet, sellerLink)}
          </AppText>
        </View>
        <Button
          label={isActive ? 'Cancel' : 'Resume'}
          variant={isActive ? 'secondary' : 'primary'}
          isCompact
          isDisabled={!isActive && !canResume}
          isLoading={statusMutation.isPending}
          onPress={() => statusMutation.mutate(undefined, {onError: showError})}
        />
      </Row>
      <ProgressBar sheet={sheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  text: {flex: 1, gap: 1},
});
