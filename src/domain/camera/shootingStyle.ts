import type { Point } from '../geometry';

interface StyleRules {
  /** In EV. */
  exposureBias: number;
  prefersFace: boolean;
  thirdsRow: 'upper' | 'lower' | 'nearest';
}

export const STYLE_RULES = {
  general: { exposureBias: 0, prefersFace: false, thirdsRow: 'nearest' },
  fullBody: { exposureBias: 0, prefersFace: true, thirdsRow: 'upper' },
  blackOutfit: { exposureBias: -0.7, prefersFace: true, thirdsRow: 'upper' },
  halfBody: { exposureBias: 0, prefersFace: true, thirdsRow: 'upper' },
  candidKids: { exposureBias: 0, prefersFace: true, thirdsRow: 'upper' },
  landscape: { exposureBias: 0, prefersFace: false, thirdsRow: 'lower' },
  food: { exposureBias: 0, prefersFace: false, thirdsRow: 'lower' },
} satisfies Record<string, StyleRules>;

export type ShootingStyle = keyof typeof STYLE_RULES;

export const SHOOTING_STYLES = Object.keys(STYLE_RULES) as ShootingStyle[];

/** The style sets the row. The column is the one nearer to `target`, which crops the least. */
export function getThirdsPoint(style: ShootingStyle, target: Point): Point {
  const rows = { upper: 1 / 3, lower: 2 / 3, nearest: getNearestThird(target.y) };
  return { x: getNearestThird(target.x), y: rows[STYLE_RULES[style].thirdsRow] };
}

function getNearestThird(position: number): number {
  return position <= 0.5 ? 1 / 3 : 2 / 3;
}
