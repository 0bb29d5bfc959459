export * from './core/geo';
export * from './core/problem';
