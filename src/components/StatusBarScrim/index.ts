export * from './StatusBarScrim';
