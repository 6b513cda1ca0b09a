import { create } from 'zustand';

/** The number of open sheets and dialogs. The shell hides the screen behind them from screen readers. */
export const useModalCount = create<number>(() => 0);
