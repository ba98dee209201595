import { fetchOffers } from '../../api/offers';
import { createResource } from '../refresh/createResource';

export const offersResource = createResource('offers', fetchOffers);
