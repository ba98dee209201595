export * from './CoverImage';
