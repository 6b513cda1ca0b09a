import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { useOpenDialog } from './dialog';
import { ModalLayer } from './ModalLayer';

export function DialogHost(): ReactElement | null {
  const dialog = useOpenDialog();
  if (!dialog) return null;
  const { title, message, choices, cancelLabel = 'Cancel', close } = dialog;

  return (
    <ModalLayer justifyContent="center" onClose={() => close(null)}>
      <View
        role="alertdialog"
        aria-label={title}
        className="max-h-[85%] w-[90%] max-w-[360px] self-center rounded-3xl border border-line bg-dusk"
      >
        <ScrollView contentContainerClassName="gap-2 p-5">
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText tone="muted">{message}</AppText>}
        </ScrollView>
        <View className="gap-2 px-5 pb-3">
          {choices.map(({ value, label, variant }, index) => (
            <Button key={value} label={label} variant={variant} onPress={() => close(index)} />
          ))}
          <Button variant="link" label={cancelLabel} onPress={() => close(null)} />
        </View>
      </View>
    </ModalLayer>
  );
}
