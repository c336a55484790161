import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { getDeviceCountry } from '@/i18n/countries';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';

const requireText = (name: 'name' | 'line1' | 'city' | 'country') =>
  z
    .string()
    .trim()
    .min(1, { error: () => i18n.t(`orders.address.${name}Required`) });

export const addressSchema = z.object({
  name: requireText('name'),
  line1: requireText('line1'),
  line2: z.string().trim(),
  city: requireText('city'),
  region: z.string().trim(),
  postal_code: z.string().trim(),
  country: requireText('country'),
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

/**
 * Returns the address of the user's last purchase, or an empty one until that has loaded. Pass it
 * as a form's `values` with `keepDirtyValues`.
 */
export function useDefaultAddress(): Address {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['orders', 'latest-address'],
    queryFn: () => unwrap(api.GET('/orders/latest-address')),
  });
  return { ...EMPTY_ADDRESS, ...data?.address };
}
