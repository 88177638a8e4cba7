import {CONDITIONS} from '../../models/product/condition';
import type {Condition} from '../../types/api';

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  used_like_new: 'Used, like new',
  used_very_good: 'Used, very good',
  used_good: 'Used, good',
  used_acceptable: 'Used, acceptable',
};

export const CONDITION_OPTIONS = CONDITIONS.map(condition => ({
  value: condition,
  label: CONDITION_LABELS[condition],
}));
