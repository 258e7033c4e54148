/** `GET` and `PATCH /fake/switches`. */
export interface FakeSwitches {
  latencyMs: number;
  /** Drops every connection without a response. */
  isOffline: boolean;
  /** Answers every request with this status. */
  failureStatus: number | null;
  measurement: 'measured' | 'low_confidence' | 'marker_not_found';
  /** Answers uploads with `measuring`, and measures them when it is switched off. */
  isMeasuringPaused: boolean;
}

export const DEFAULT_SWITCHES: FakeSwitches = {
  latencyMs: 0,
  isOffline: false,
  failureStatus: null,
  measurement: 'measured',
  isMeasuringPaused: false,
};

/** An email or SMS; `GET /fake/messages` lists them newest first. */
export interface FakeMessage {
  id: string;
  to: string;
  text: string;
  link: string | null;
}
