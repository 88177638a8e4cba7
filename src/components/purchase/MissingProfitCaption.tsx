import {formatCount} from '../../utils/number';
import {AppText} from '../ui/AppText';

/** Like `MissingProfitNotice`, as a line inside a card. */
export function MissingProfitCaption({itemCount}: {itemCount: number}) {
  if (itemCount === 0) {
    return null;
  }
  return (
    <AppText variant="footnote" color="textMuted">
      {`Profit leaves out ${formatCount(itemCount, 'item')} with no figure`}
    </AppText>
  );
}
