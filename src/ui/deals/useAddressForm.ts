import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '@/core/types';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { i18n } from '@/i18n';
import { getDeviceCountry } from '@/i18n/countries';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';

const buildRequiredTextSchema = (name: 'name' | 'line1' | 'city' | 'country') =>
  z
    .string()
    .trim()
    .min(1, { error: () => i18n.t(`orders.address.${name}Required`) });

const addressSchema = z.object({
  name: buildRequiredTextSchema('name'),
  line1: buildRequiredTextSchema('line1'),
  line2: z.string().trim(),
  city: buildRequiredTextSchema('city'),
  region: z.string().trim(),
  postal_code: z.string().trim(),
  country: buildRequiredTextSchema('country'),
  phone: z.string().trim(),
});

export type Address = z.infer<typeof addressSchema>;

const EMPTY_ADDRESS: Address = {
  name: '',
  line1: '',
  line2: '',
  city: '',
  region: '',
  postal_code: '',
  country: getDeviceCountry(),
  phone: '',
};

/** Starts from `currentAddress`, or from the address of the user's last purchase once it has loaded. */
export function useAddressForm(currentAddress?: Schemas['Address'] | null) {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['orders', 'latest-address'],
    queryFn: () => unwrap(api.GET('/orders/latest-address')),
  });
  const form = useForm<Address>({
    resolver: zodResolver(addressSchema),
    values: { ...EMPTY_ADDRESS, ...data?.address, ...currentAddress },
    resetOptions: { keepDirtyValues: true },
  });
  const { allowClose } = useDiscardConfirmation(Object.keys(form.formState.dirtyFields).length > 0);
  return { form, allowClose };
}
