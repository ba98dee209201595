export * from './ScrollContent';
