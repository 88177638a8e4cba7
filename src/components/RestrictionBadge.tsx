import type {Restriction} from '../types/api';
import {Badge, type BadgeProps} from './Badge';

const BADGES: Record<Restriction['status'], BadgeProps> = {
  allowed: {label: 'Allowed', tone: 'success', icon: 'lock-open'},
  restricted: {label: 'Restricted', tone: 'danger', icon: 'lock-closed'},
  approval_available: {
    label: 'Approval available',
    tone: 'warning',
    icon: 'key',
  },
  unknown: {label: 'Unknown', tone: 'neutral', icon: 'help-circle'},
};

export function RestrictionBadge({status}: Pick<Restriction, 'status'>) {
  return <Badge {...BADGES[status]} />;
}
