export * from './StatusBanner';
