/** In the order of the buttons, which matches the directions of the swipes. */
export const DECISION_STYLES = [
  {
    decision: 'queue',
    icon: 'trash-outline',
    swipeIcon: 'arrow-back',
    background: '$danger',
    foreground: '$white',
  },
  {
    decision: 'favorite',
    icon: 'heart',
    swipeIcon: 'arrow-up',
    background: '$accent',
    foreground: '$onAccent',
  },
  {
    decision: 'keep',
    icon: 'checkmark',
    swipeIcon: 'arrow-forward',
    background: '$pick',
    foreground: '$white',
  },
] as const;

export type DecisionStyle = (typeof DECISION_STYLES)[number];
