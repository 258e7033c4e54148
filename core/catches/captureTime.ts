import type {Catch} from './catch';

type CaptureTime = Pick<Catch, 'capturedAt' | 'utcOffsetMinutes'>;

/** Returns a Date whose UTC fields are the local time at the place of capture. */
export const getCaptureLocalTime = ({
  capturedAt,
  utcOffsetMinutes,
}: CaptureTime): Date =>
  new Date(Date.parse(capturedAt) + utcOffsetMinutes * 60_000);

/** Returns the calendar day at the place of capture, as `YYYY-MM-DD`. */
export const getCaptureDay = (captureTime: CaptureTime): string =>
  getCaptureLocalTime(captureTime).toISOString().slice(0, 10);
