import type { BabyProfile } from '../../domain/family/baby';

export const SEX_OPTIONS: readonly { value: BabyProfile['sex']; label: string }[] = [
  { value: 'female', label: 'Girl' },
  { value: 'male', label: 'Boy' },
  { value: 'unspecified', label: 'Not specified' },
];
