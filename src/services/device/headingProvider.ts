export type HeadingProvider = object;
