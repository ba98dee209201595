export * from './ResourceFallback';
