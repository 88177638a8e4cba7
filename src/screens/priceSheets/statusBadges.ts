import type {BadgeProps} from '../../components/ui/Badge';
import type {PriceSheetStatus} from '../../types/api';

export const STATUS_BADGES: Record<PriceSheetStatus, BadgeProps> = {
  draft: {label: 'Not started', tone: 'neutral'},
  queued: {label: 'Waiting', tone: 'accent', icon: 'time-outline'},
  running: {label: 'Checking', tone: 'accent', icon: 'sync'},
  link_required: {label: 'Paused', tone: 'warning', icon: 'pause'},
  failed: {label: 'Stopped', tone: 'danger', icon: 'alert-circle'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
  completed: {label: 'Done', tone: 'success', icon: 'checkmark'},
};
