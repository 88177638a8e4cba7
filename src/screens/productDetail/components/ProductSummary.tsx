import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ProductImage} from '../../../components/product/ProductImage';
import {RestrictionBadge} from '../../../components/product/RestrictionBadge';
import {AppText} from '../../../components/ui/AppText';
import {Badge, type BadgeProps} from '../../../components/ui/Badge';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import type {RestrictionState} from '../../../hooks/useRestriction';
import {CONDITION_LABELS} from '../../../models/product/condition';
import {size, spacing} from '../../../theme/layout';
import type {Condition, Product} from '../../../types/api';
import {joinDetails} from '../../../utils/text';
import type {ProductBottomSheetName} from './ProductBottomSheet';

interface ProductHeaderProps {
  product: Product;
  restrictionState: RestrictionState;
  condition: Condition;
  unitsPerListing: number;
  onOpenBottomSheet: (name: ProductBottomSheetName) => void;
}

export function ProductHeader({
  product,
  restrictionState,
  condition,
  unitsPerListing,
  onOpenBottomSheet,
}: ProductHeaderProps) {
  const [isTitleExpanded, setIsTitleExpanded] = useState(false);

  return (
    <View style={styles.header}>
      <Row gap={spacing.gap} align="flex-start">
        <ProductImage url={product.imageUrl} size={64} />
        <View style={styles.details}>
          <Touchable
            aria-expanded={isTitleExpanded}
            onPress={() => setIsTitleExpanded(!isTitleExpanded)}>
            <AppText
              variant="control"
              numberOfLines={isTitleExpanded ? undefined : 2}
              style={styles.title}>
              {product.title}
            </AppText>
          </Touchable>
          <AppText variant="footnote" color="textMuted" selectable>
            {joinDetails([product.asin, product.category])}
          </AppText>
        </View>
      </Row>
      <Row gap={6} style={styles.badges}>
        <RestrictionStatus
          state={restrictionState}
          onLink={() => onOpenBottomSheet('sellerLink')}
        />
        <Row gap={6}>
          <BadgeButton
            label={CONDITION_LABELS[condition]}
            purpose="Condition"
            tone="accent"
            trailingIcon="chevron-down"
            onPress={() => onOpenBottomSheet('condition')}
          />
          <BadgeButton
            label={getPackLabel(product, unitsPerListing)}
            purpose="Pack size"
            tone="accent"
            trailingIcon="chevron-down"
            onPress={() => onOpenBottomSheet('pack')}
          />
        </Row>
      </Row>
    </View>
  );
}

function getPackLabel({packSize}: Product, unitsPerListing: number): string {
  if (unitsPerListing > 1) {
    return `${unitsPerListing}-pack`;
  }
  return packSize === null ? 'Single' : `Whole ${packSize}-pack`;
}

function RestrictionStatus({
  state,
  onLink,
}: {
  state: RestrictionState;
  onLink: () => void;
}) {
  const {restriction, linkStatus, isChecking, retryCheck} = state;
  if (linkStatus === 'unlinked') {
    return (
      <BadgeButton
        label="Unknown – link account"
        tone="neutral"
        icon="link"
        onPress={onLink}
      />
    );
  }
  if (linkStatus === 'expired') {
    return (
      <BadgeButton
        label="Link expired – relink"
        tone="warning"
        icon="link"
        onPress={onLink}
      />
    );
  }
  if (isChecking) {
    return <Badge label="Checking…" tone="neutral" icon="time-outline" />;
  }
  if (restriction) {
    return <RestrictionBadge status={restriction.status} />;
  }
  return (
    <BadgeButton
      label="Unknown – Retry"
      tone="warning"
      icon="refresh"
      onPress={retryCheck}
    />
  );
}

interface BadgeButtonProps extends BadgeProps {
  /** Tells a screen reader what the label is a value of. */
  purpose?: string;
  onPress: () => void;
}

function BadgeButton({purpose, onPress, ...badgeProps}: BadgeButtonProps) {
  const {label} = badgeProps;
  return (
    <Touchable
      aria-label={purpose ? `${purpose}: ${label}` : label}
      onPress={onPress}
      style={styles.badgeButton}>
      <Badge {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The badges' touch targets reach into the gap below the header.
  header: {marginBottom: -10},
  details: {flex: 1, gap: 3, alignSelf: 'center'},
  title: {lineHeight: 21},
  badges: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
  badgeButton: {minHeight: size.touchTarget, justifyContent: 'center'},
});
