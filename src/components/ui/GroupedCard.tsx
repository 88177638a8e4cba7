import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {radius, shadow, spacing} from '../../theme/layout';
import {Card, type CardProps} from './Card';
import {Divider} from './Divider';

/** A card that draws a hairline between its direct children. */
export function GroupedCard({style, children, ...cardProps}: CardProps) {
  const rows = Children.toArray(children);
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <RowDivider />}
          {row}
        </>
      ))}
    </Card>
  );
}

interface GroupedCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list whose rows together look like a `GroupedCard`. */
export function GroupedCell({isFirst, isLast, children}: GroupedCellProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        {backgroundColor: colors.surface},
      ]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

/** Gives custom content the padding of a row in a `GroupedCard`. */
export function CardRow({style, ...viewProps}: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

function RowDivider() {
  return (
    <View style={styles.divider}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  cell: {overflow: 'hidden'},
  firstCell: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: shadow.card,
  },
  row: {paddingHorizontal: spacing.card, paddingVertical: 11},
  divider: {paddingHorizontal: spacing.card},
});
