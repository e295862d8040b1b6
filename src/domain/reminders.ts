export interface Reminder {
  /** A habit's `weekStart`, or `check-in/<localDate>` for a daily reminder. */
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
}
