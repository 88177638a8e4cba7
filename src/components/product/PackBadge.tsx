import type {Product} from '../../types/api';
import {Badge} from '../ui/Badge';

export function PackBadge({packSize}: Pick<Product, 'packSize'>) {
  if (packSize === null) {
    return null;
  }
  return (
    <Badge label={`Pack of ${packSize}`} tone="warning" icon="copy-outline" />
  );
}
