import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader';

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Usually one scroll view or list, styled with `useContentStyle`. */
  children: ReactNode;
}

export function Screen({ children, ...headerProps }: ScreenLayoutProps) {
  const styles = useStyles();
  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
