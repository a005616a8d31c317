/** The yellow that phone cameras use for focus and exposure. */
export const METERING_COLOR = '#FFD60A';

/** Drawn under a thin line, so that it reads on a white scene. */
export const HALO_COLOR = 'rgba(0,0,0,0.35)';
