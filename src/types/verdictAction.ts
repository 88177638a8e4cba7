/** An action with which the user can resolve one of a verdict's reasons. */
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
