/** In the order of the buttons, which matches the directions of the swipes. */
export const DECISION_STYLES = [
  {
    decision: 'queue',
    icon: 'trash-outline',
    swipeIcon: 'arrow-back',
    background: '$danger',
    foreground: '$white',
    stampTextColor: '$white',
  },
  {
    decision: 'favorite',
    icon: 'heart',
    swipeIcon: 'arrow-up',
    // A tint, because the solid accent is hard to tell from the red button beside it.
    background: '$accentTint',
    foreground: '$accentText',
    stampTextColor: '$text',
  },
  {
    decision: 'keep',
    icon: 'checkmark',
    swipeIcon: 'arrow-forward',
    background: '$pick',
    foreground: '$white',
    stampTextColor: '$white',
  },
] as const;

export type DecisionStyle = (typeof DECISION_STYLES)[number];
