export type ForecastClient = object;
