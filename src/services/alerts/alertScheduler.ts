export type AlertScheduler = object;
