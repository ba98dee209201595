export * from './NoTripScreen';
