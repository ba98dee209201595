import type { HelpArticle } from '../../api/help';
import type { IconName } from '../../components/Icon';

const TOPIC_ICONS: Partial<Record<HelpArticle['topic'], IconName>> = {
  account: 'key-outline',
  appearance: 'theme-light-dark',
  book: 'book-open-page-variant-outline',
  bus: 'bus',
  checklist: 'checkbox-marked-outline',
  crew: 'account-tie-voice-outline',
  deletion: 'trash-can-outline',
  documents: 'file-document-outline',
  emergency: 'phone-outline',
  itinerary: 'calendar-text-outline',
  journal: 'notebook-outline',
  messages: 'bell-outline',
  offers: 'tag-outline',
  offline: 'cloud-off-outline',
  places: 'star-outline',
  profile: 'account-outline',
  trips: 'bag-suitcase-outline',
};

export function getTopicIcon({ topic }: HelpArticle): IconName {
  return TOPIC_ICONS[topic] ?? 'lifebuoy';
}
