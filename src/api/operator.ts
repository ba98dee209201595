import { type FetchIfChanged, getIfChanged } from './conditional';
import type { components } from './schema';

export type Operator = components['schemas']['Operator'];

export const fetchOperator: FetchIfChanged<Operator> = (client, etag) =>
  getIfChanged(client.sendPublicRequest, '/operator', etag);
