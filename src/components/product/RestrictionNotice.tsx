import type {Restriction} from '../../types/api';
import {Notice} from '../ui/feedback/Notice';

export function RestrictionNotice({restriction}: {restriction?: Restriction}) {
  switch (restriction?.status) {
    case 'restricted':
      return (
        <Notice
          tone="danger"
          icon="lock-closed"
          text={
            restriction.reasonText ?? "Your account can't sell this product."
          }
        />
      );
    case 'approval_available':
      return (
        <Notice
          tone="warning"
          icon="key"
          text={
            restriction.reasonText ?? 'You need approval to sell this product.'
          }
        />
      );
    default:
      return null;
  }
}
