export const FAIL_REASONS = [
  'marker_not_found',
  'marker_too_small',
  'fish_not_found',
  'fish_not_in_frame',
  'length_out_of_range',
  'video_too_long',
  'unreadable_media',
] as const;

export type FailReason = (typeof FAIL_REASONS)[number];
