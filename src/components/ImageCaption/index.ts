export * from './ImageCaption';
