export * from './SosButton';
