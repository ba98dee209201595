export * from './SectionTile';
