export * from './CardSectionList';
