export * from './ScreenTitle';
