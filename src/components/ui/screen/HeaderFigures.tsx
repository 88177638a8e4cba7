import {StyleSheet, View} from 'react-native';

import {useIsTextLong} from '../../../hooks/useFontScale';
import {spacing} from '../../../theme/layout';
import {typography} from '../../../theme/typography';
import {AppText} from '../AppText';
import {Placeholder} from '../feedback/Placeholder';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Touchable} from '../Touchable';

/** Figures with more characters in all get smaller fonts, to fit a small phone. */
const MAX_FULL_SIZE_LENGTH = 20;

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

/** A header's large figure, with smaller ones at the trailing edge. */
export function HeaderFigures({main, others = []}: HeaderFiguresProps) {
  const valuesText = [main, ...others].map(({value}) => value).join('');
  const isCompact = useIsTextLong(valuesText, MAX_FULL_SIZE_LENGTH);
  return (
    <Row gap={spacing.gutter} align="flex-end" style={styles.row}>
      <View style={styles.shrinkable}>
        <MainFigure {...main} variant={isCompact ? 'headline' : 'display'} />
      </View>
      <Row gap={spacing.gutter} style={styles.others}>
        {others.map(({label, value}) => (
          <View key={label} accessible style={styles.otherFigure}>
            <AppText variant="label">{label}</AppText>
            <FigureValue
              value={value}
              variant={isCompact ? 'section' : 'title'}
            />
          </View>
        ))}
      </Row>
    </Row>
  );
}

function MainFigure({
  label,
  value,
  variant,
  onPress,
}: MainFigureProps & FigureValueProps) {
  const content = (
    <>
      <Row gap={spacing.tiny}>
        <AppText variant="label" style={styles.shrinkable}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-down" size={13} />}
      </Row>
      <FigureValue value={value} variant={variant} />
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
  variant: 'display' | 'headline' | 'title' | 'section';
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
  row: {justifyContent: 'space-between'},
  shrinkable: {flexShrink: 1},
  others: {paddingBottom: 2},
  otherFigure: {alignItems: 'flex-end', gap: 2},
  placeholder: {justifyContent: 'center'},
});
