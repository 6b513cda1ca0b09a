import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

/** The label sits under the icon, so the button fits beside a screen title on a narrow phone. */
export function OpenRecorderButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Recorder')}
      className="min-h-touch items-center justify-center rounded-card border border-outline px-2.5 py-0.5"
    >
      <Icon name="mic-outline" />
      <AppText variant="tiny">Record voice</AppText>
    </Touchable>
  );
}
