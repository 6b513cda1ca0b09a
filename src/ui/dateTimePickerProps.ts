/** Instants are epoch milliseconds. The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: number;
  minimum: number;
  maximum: number;
  uses24HourClock: boolean;
  onConfirm: (instant: number) => void;
  onCancel: () => void;
}
