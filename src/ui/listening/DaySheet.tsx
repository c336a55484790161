import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/core/localDate';
import { groupSpinsByDate, sortLatestFirst } from '@/core/spinsByDate';
import { useSpins } from '@/hooks/useCollection';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/i18n/formatDay';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { Sheet, type SheetProps } from '@/ui/components/Sheet';
import { getSpinDay } from '@/ui/listening/getSpinDay';
import { SpinRow } from '@/ui/listening/SpinRow';

/** The spins of one day. Today and yesterday also offer to log one. */
export function DaySheet({ date, ...sheet }: Omit<SheetProps, 'title'> & { date: LocalDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const spins = sortLatestFirst(groupSpinsByDate(useSpins()).get(date) ?? []);
  const day = getSpinDay(date, today);
  return (
    <Sheet title={formatDay(date, today)} {...sheet}>
      {spins.length > 0 ? (
        <ListCard>
          {spins.map((spin) => (
            <SpinRow key={spin.id} spin={spin} onNavigate={sheet.onClose} />
          ))}
        </ListCard>
      ) : (
        <AppText color="textMuted">
          {t(day ? 'listening.day.emptyRecent' : 'listening.day.empty')}
        </AppText>
      )}
      {day && (
        <Button
          label={t(`listening.day.log_${day}`)}
          icon={Plus}
          onPress={() => {
            sheet.onClose();
            router.push({ pathname: '/listening/log', params: { day } });
          }}
        />
      )}
    </Sheet>
  );
}
