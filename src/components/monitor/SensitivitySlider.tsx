import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import { useMonitorSettings } from '../../context/monitor';
import { SENSITIVITIES, type Sensitivity } from '../../domain/cry/sensitivity';
import { SliderRow } from '../../ui/SliderRow';

const SENSITIVITY_LABELS: Record<Sensitivity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export function SensitivitySlider(): ReactElement {
  const { monitor } = useAccount();
  const { sensitivity } = useMonitorSettings();
  return (
    <SliderRow
      label="Sensitivity"
      valueText={SENSITIVITY_LABELS[sensitivity]}
      minimumValue={0}
      maximumValue={SENSITIVITIES.length - 1}
      step={1}
      value={SENSITIVITIES.indexOf(sensitivity)}
      onValueChange={(index) =>
        monitor.updateSettings({ sensitivity: SENSITIVITIES[Math.round(index)] })
      }
    />
  );
}
