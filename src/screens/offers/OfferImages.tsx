import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { CoverImage } from '../../components/CoverImage';
import { Pager } from '../../components/Pager';
import { radii, spacing } from '../../theme/tokens';

export function OfferImages({ urls }: { urls: string[] }) {
  const [pageIndex, setPageIndex] = useState(0);
  if (urls.length < 2) {
    return <CoverImage url={urls[0] ?? null} style={styles.picture} />;
  }
  return (
    <View style={styles.picture}>
      <Pager
        pageKeys={urls}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        renderPage={url => <CoverImage url={url} style={styles.picture} />}
      />
      <View style={styles.position}>
        <Badge tone="surface" label={`${pageIndex + 1} / ${urls.length}`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: 340 },
  position: { position: 'absolute', right: spacing.gutter, bottom: radii.sheet + spacing.md },
});
