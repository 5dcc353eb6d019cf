export interface LogEntry {
  at: string;
  event: string;
  detail: string;
}
