export type Telemetry = object;
