export * from './TripListItem';
