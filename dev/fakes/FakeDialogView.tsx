import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';
import { lightColors } from '../../src/theme/colors';
import type { FakeDialogs } from './FakeDialogs';
import { useObservableValue } from './ObservableValue';

export function FakeDialogView({ dialogs }: { dialogs: FakeDialogs }) {
  const dialog = useObservableValue(dialogs.openDialog);
  if (!dialog) {
    return null;
  }
  return (
    <Modal transparent aria-label={dialog.title}>
      <View style={styles.backdrop}>
        <Card testID="system-dialog" isPadded style={styles.dialog}>
          <Text variant="heading" align="center">
            {dialog.title}
          </Text>
          <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
            {dialog.message}
          </Text>
          <Button
            label={dialog.confirmLabel ?? 'OK'}
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            onPress={() => dialog.closeDialog(true)}
          />
          {dialog.cancelLabel ? (
            <Button
              label={dialog.cancelLabel}
              variant="text"
              onPress={() => dialog.closeDialog(false)}
            />
          ) : null}
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightColors.backdrop,
  },
  dialog: { width: 296 },
});
