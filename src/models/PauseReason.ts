export type PauseReason = "autoSleep" | "timer" | "speakerLost" | "user";
