export * from './TripPicker';
