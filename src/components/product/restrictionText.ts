import type {Restriction} from '../../types/api';

export const RESTRICTION_LABELS: Record<Restriction['status'], string> = {
  allowed: 'Allowed',
  restricted: 'Restricted',
  approval_available: 'Approval available',
  unknown: 'Unknown',
};
