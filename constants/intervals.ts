export const INTERVAL_CHOICES_MINUTES = [
  1, 5, 15, 30, 60, 120, 240, 360, 720, 1440,
] as const;

export const DEFAULT_INTERVAL_MINUTES = 15;
