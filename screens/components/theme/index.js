export * from './listStyles';
export * from './metrics';
export * from './palette';
export * from './tones';
export * from './typography';
