import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FrameVerdict } from '../domain/cry/cryDetector';
import { isBedtimeRunning } from '../domain/monitor/bedtime';
import type { MonitorSettings } from '../domain/monitor/monitorSettings';
import { getStatus, type MonitorStatus } from '../domain/monitor/monitorState';
import { getRoomVerdict } from '../domain/monitor/roomLevels';
import type { MonitorSnapshot } from '../services/monitor/monitorService';
import { useAccount } from './account';
import { useActiveBaby } from './activeBaby';
import { useStopwatch } from './stopwatch';

/** Re-renders only when the result of `select` changes by shallow comparison. */
export function useMonitorSnapshot<Selection>(
  select: (snapshot: MonitorSnapshot) => Selection,
): Selection {
  return useStore(useAccount().monitor.store, useShallow(select));
}

export function useIsMonitorRunning(): boolean {
  return useMonitorSnapshot(({ current }) => current !== null);
}

export function useMonitorStatus(): MonitorStatus {
  return useMonitorSnapshot<MonitorStatus>(({ current }) =>
    current ? getStatus(current) : { kind: 'stopped' },
  );
}

export function useMonitorSettings(): MonitorSettings {
  return useStore(useAccount().monitor.settings);
}

export function useRoomVerdict(): FrameVerdict {
  return useStore(useAccount().monitor.levels, getRoomVerdict);
}

/** Pauses a running monitor, which frees the microphone, while the caller is mounted. */
export function useMonitorSuspension(): void {
  const { monitor } = useAccount();
  useEffect(() => {
    monitor.setRecorderOpen(true);
    return () => monitor.setRecorderOpen(false);
  }, [monitor]);
}

export function useIsBedtimeRunning(): boolean {
  const { baby } = useActiveBaby();
  return isBedtimeRunning(useStore(useAccount().bedtime.store), baby.id, useStopwatch());
}
