import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../theme/layout';
import {typography} from '../../../theme/typography';
import {AppText} from '../AppText';
import {Placeholder} from '../feedback/Placeholder';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Touchable} from '../Touchable';

interface HeaderFigure {
  label: string;
  /** Undefined while loading. */
  value: string | undefined;
}

interface MainFigureProps extends HeaderFigure {
  /** Opens a picker for what `label` names, such as a period. */
  onPress?: () => void;
}

interface HeaderFiguresProps {
  main: MainFigureProps;
  others?: HeaderFigure[];
}

/** A header's large figure, and smaller ones that wrap below it if they must. */
export function HeaderFigures({main, others = []}: HeaderFiguresProps) {
  return (
    <Row gap={spacing.gutter} align="flex-end" style={styles.row}>
      <MainFigure {...main} />
      <Row gap={spacing.gutter} style={styles.others}>
        {others.map(({label, value}) => (
          <View key={label} accessible style={styles.otherFigure}>
            <AppText variant="label">{label}</AppText>
            <FigureValue value={value} variant="title" />
          </View>
        ))}
      </Row>
    </Row>
  );
}

function MainFigure({label, value, onPress}: MainFigureProps) {
  const content = (
    <>
      <Row gap={spacing.tiny}>
        <AppText variant="label">{label}</AppText>
        {onPress && <Icon name="chevron-down" size={13} />}
      </Row>
      <FigureValue value={value} variant="display" />
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

interface FigureValueProps {
  value: string | undefined;
  variant: 'display' | 'title';
}

function FigureValue({value, variant}: FigureValueProps) {
  const {fontSize, lineHeight} = typography[variant];
  if (value === undefined) {
    return (
      <View style={[styles.placeholder, {height: lineHeight}]}>
        <Placeholder width={fontSize * 3.5} height={fontSize} />
      </View>
    );
  }
  return (
    <AppText variant={variant} isFitted>
      {value}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.small,
  },
  others: {paddingBottom: 2},
  otherFigure: {alignItems: 'flex-end', gap: 2},
  placeholder: {justifyContent: 'center'},
});
