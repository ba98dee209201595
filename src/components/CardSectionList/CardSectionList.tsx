import type { ReactElement } from 'react';
import { SectionList, type SectionListProps } from 'react-native';

import { useContentStyle } from '../../hooks/useContentStyle';
import type { Section } from '../../lib/sections';
import { CardRow } from '../CardRow';
import { SectionHeader } from '../SectionHeader';

export interface CardSectionListProps<Item> extends Pick<
  SectionListProps<Item>,
  'refreshControl' | 'ListEmptyComponent'
> {
  /** A section's key is its title. */
  sections: Section<string, Item>[];
  renderRow(item: Item): ReactElement;
}

/** A screen's list, with one titled card per section. */
export function CardSectionList<Item>({
  sections,
  renderRow,
  ...listProps
}: CardSectionListProps<Item>) {
  const contentStyle = useContentStyle(0);
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.key} isFirst={section.key === sections[0]?.key} />
      )}
      renderItem={({ item, index, section }) => (
        <CardRow index={index} rowCount={section.data.length}>
          {renderRow(item)}
        </CardRow>
      )}
      contentContainerStyle={contentStyle}
      {...listProps}
    />
  );
}
