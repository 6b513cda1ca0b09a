import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../context/account';
import { usePorts } from '../../context/app';
import { reportFailure } from '../../ui/toast';

/** Returns a function that starts a session and opens the Monitor tab, which explains a refusal. */
export function useStartMonitor(): () => void {
  const { monitor } = useAccount();
  const { haptics } = usePorts();
  const navigation = useNavigation();
  return () => {
    haptics.playTap();
    reportFailure(monitor.startSession(), 'The monitor could not start. Please try again.');
    navigation.navigate('Tabs', { screen: 'Monitor' });
  };
}
