import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useToday } from '../../context/time';
import type { BabyProfile } from '../../domain/family/baby';
import { createBabyFormSchema } from '../../domain/family/familyForms';

const EMPTY_PROFILE: BabyProfile = { name: '', birthDate: '', sex: null };

export function useBabyForm({
  name,
  birthDate,
  sex,
}: BabyProfile = EMPTY_PROFILE): UseFormReturn<BabyProfile> {
  const today = useToday();
  const resolver = useMemo(() => valibotResolver(createBabyFormSchema(today)), [today]);
  return useForm({ resolver, defaultValues: { name, birthDate, sex } });
}
