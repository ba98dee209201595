import { type FetchIfChanged, getIfChanged } from './conditional';
import type { components } from './schema';

export type HelpArticle = components['schemas']['HelpArticle'];

export const fetchHelpArticles: FetchIfChanged<HelpArticle[]> = (client, etag) =>
  getIfChanged(client.sendRequest, '/help', etag);
