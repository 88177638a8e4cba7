/** What the user can do to settle a reason of a verdict. */
export type VerdictAction =
  | 'retry'
  | 'link'
  | 'relink'
  | 'checkApproval'
  | 'chooseListing'
  | 'enterWeight'
  | 'enterPostage'
  | 'confirmPack'
  | 'changeCondition'
  | 'selfShip'
  | 'showVariations';
