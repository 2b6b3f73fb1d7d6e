export const SIDES = ['front', 'back'] as const;

export type Side = (typeof SIDES)[number];
