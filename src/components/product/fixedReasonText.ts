import type {VerdictAction} from '../../types/verdictAction';
import type {IconName} from '../ui/Icon';

export const ACTION_LABELS: Record<VerdictAction, string> = {
  retry: 'Retry',
  link: 'Link',
  relink: 'Relink',
  checkApproval: 'Check approval',
  chooseListing: 'Choose',
  enterWeight: 'Enter weight',
  enterPostage: 'Enter postage',
  confirmPack: 'Confirm',
  changeCondition: 'Switch condition',
  selfShip: 'Ship it myself',
  showVariations: 'Variations',
};

export interface ReasonText {
  icon: IconName;
  text: string;
  /** For a list row. */
  shortText: string;
  /** A second line under `text`. */
  explanation?: string;
  explanationIcon?: IconName;
  action?: VerdictAction;
}

/** The wording of each verdict reason that has no parameters. */
export const FIXED_REASON_TEXT = {
  noRank: {
    icon: 'flag-outline',
    text: 'Amazon gives it no sales rank',
    shortText: 'No rank',
  },
  noProfitableCost: {
    icon: 'cash-outline',
    text: 'Too little is left after fees, at any cost',
    shortText: 'Profit too low',
  },
  noOffers: {
    icon: 'pricetag-outline',
    text: 'No offers in this condition',
    shortText: 'No offers',
    action: 'changeCondition',
  },
  noFeeEstimate: {
    icon: 'calculator-outline',
    text: 'Amazon gives no fee estimate',
    shortText: 'No fee estimate',
  },
  noWeight: {
    icon: 'scale-outline',
    text: 'Amazon lists no weight',
    shortText: 'Needs a weight',
    action: 'enterWeight',
  },
  noPostage: {
    icon: 'mail-outline',
    text: 'Profit needs your postage',
    shortText: 'Needs postage',
    action: 'enterPostage',
  },
  noPackageSize: {
    icon: 'resize-outline',
    text: 'No package size, so storage and placement are left out',
    shortText: 'No package size',
  },
  unlinked: {
    icon: 'link-outline',
    text: 'Restrictions are unknown',
    shortText: 'Link Amazon to confirm',
    action: 'link',
  },
  linkExpired: {
    icon: 'link-outline',
    text: 'Your Amazon link has expired',
    shortText: 'Relink Amazon',
    action: 'relink',
  },
  approvalNeeded: {
    icon: 'key-outline',
    text: 'You need approval',
    shortText: 'Needs approval',
    action: 'checkApproval',
  },
  soldByAmazon: {
    icon: 'people-outline',
    text: 'Amazon sells this too',
    shortText: 'Amazon sells it',
  },
  sharedRank: {
    icon: 'git-branch-outline',
    text: 'All variations share this rank',
    shortText: 'Shared rank',
    action: 'showVariations',
  },
} satisfies Record<string, ReasonText>;
