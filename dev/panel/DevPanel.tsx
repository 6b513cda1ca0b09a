import Wrench from 'lucide-react-native/icons/wrench';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { COLORS, LAYOUT } from '../../src/constants/tokens';
import { AppText } from '../../src/ui/AppText';
import { Button } from '../../src/ui/Button';
import { Notice } from '../../src/ui/Notice';
import type { DevAction } from './devActions';

// Not Tailwind classes, so that the release stylesheet holds nothing from this directory.
const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: LAYOUT.gutter,
    alignItems: 'center',
    paddingVertical: 18,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: COLORS.cloud,
  },
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.scrim,
  },
  menu: {
    width: 300,
    gap: 8,
    padding: LAYOUT.gutter,
    borderRadius: LAYOUT.radius,
    backgroundColor: COLORS.dusk,
  },
});

function DevMenu({
  actions,
  onClose,
}: {
  actions: DevAction[];
  onClose: () => void;
}): ReactElement {
  const [runningAction, setRunningAction] = useState<DevAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: DevAction): Promise<void> {
    setRunningAction(action);
    try {
      await action.run();
      onClose();
    } catch (error) {
      setErrorMessage(String(error));
      setRunningAction(null);
    }
  }

  return (
    <View style={styles.scrim}>
      <View style={styles.menu}>
        <AppText variant="heading">Dev panel</AppText>
        {errorMessage !== null && <Notice severity="error" message={errorMessage} />}
        {actions.map((action) => (
          <Button
            key={action.label}
            isCompact
            label={action.label}
            isBusy={action === runningAction}
            onPress={() => runAction(action)}
          />
        ))}
        <Button variant="link" label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

export function DevPanel({
  actions,
  children,
}: PropsWithChildren<{ actions: DevAction[] }>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.root}>
      {children}
      <Pressable
        testID="dev-handle"
        role="button"
        aria-label="Dev panel"
        hitSlop={8}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Wrench size={12} color={COLORS.muted} />
      </Pressable>
      {isOpen && <DevMenu actions={actions} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
