import type { Schemas } from '@/core/types';
import { getCountryName } from '@/i18n/countries';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';

export function AddressCard({ address, title }: { address: Schemas['Address']; title: string }) {
  const locality = [address.city, address.region, address.postal_code].filter(Boolean).join(', ');
  const country = getCountryName(address.country);
  const lines = [address.name, address.line1, address.line2, locality, country, address.phone];
  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText selectable>{lines.filter(Boolean).join('\n')}</AppText>
      </Column>
    </Card>
  );
}
