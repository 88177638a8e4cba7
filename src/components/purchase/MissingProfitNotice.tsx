import {formatCount} from '../../utils/number';
import {Notice} from '../ui/feedback/Notice';

export function MissingProfitNotice({itemCount}: {itemCount: number}) {
  if (itemCount === 0) {
    return null;
  }
  const verb = itemCount === 1 ? 'has' : 'have';
  return (
    <Notice
      tone="neutral"
      icon="information-circle"
      text={`${formatCount(itemCount, 'item')} ${verb} no profit figure yet`}
    />
  );
}
