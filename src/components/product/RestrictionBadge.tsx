import type {Restriction} from '../../types/api';
import {Badge, type BadgeProps} from '../ui/Badge';
import {RESTRICTION_LABELS} from './restrictionText';

const BADGE_STYLES: Record<Restriction['status'], Omit<BadgeProps, 'label'>> = {
  allowed: {tone: 'success', icon: 'lock-open'},
  restricted: {tone: 'danger', icon: 'lock-closed'},
  approval_available: {tone: 'warning', icon: 'key'},
  unknown: {tone: 'neutral', icon: 'help-circle'},
};

export function RestrictionBadge({status}: Pick<Restriction, 'status'>) {
  return <Badge label={RESTRICTION_LABELS[status]} {...BADGE_STYLES[status]} />;
}
