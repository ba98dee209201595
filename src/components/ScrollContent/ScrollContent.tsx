import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useContentStyle } from '../../hooks/useContentStyle';

/** The scrolling body of a screen, clear of the tab bar and the home indicator. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps) {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
