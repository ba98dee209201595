import { fetchTrips } from '../../api/trips';
import { createResource } from '../refresh/createResource';

export const tripsResource = createResource('trips', fetchTrips);
