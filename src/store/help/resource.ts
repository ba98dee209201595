import { fetchHelpArticles } from '../../api/help';
import { createResource } from '../refresh/createResource';

export const helpResource = createResource('help', fetchHelpArticles);
