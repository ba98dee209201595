export * from './CoverScreen';
