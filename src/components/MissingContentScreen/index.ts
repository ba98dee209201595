export * from './MissingContentScreen';
