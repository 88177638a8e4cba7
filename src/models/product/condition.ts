import type {Condition} from '../../types/api';

export const CONDITIONS = [
  'new',
  'used_like_new',
  'used_very_good',
  'used_good',
  'used_acceptable',
] as const satisfies Condition[];
