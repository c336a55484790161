import { set } from 'date-fns/set';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime } from '@/i18n/formatDay';
import { useServices } from '@/providers/ServicesProvider';
import { Banner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { ListRow, SwitchRow } from '@/ui/components/ListRow';
import { useReminderPermission } from '@/ui/listening/useReminderPermission';
import { useReminderPreference } from '@/ui/listening/useReminderPreference';
import { showErrorToast } from '@/ui/toast';

/** A card with the reminder's switch and time. It asks for permission when switched on. */
export function ReminderSettings() {
  const { t } = useTranslation();
  const { reminders, browser } = useServices();
  const [{ isEnabled, time }, setPreference] = useReminderPreference();
  const { hasPermission, requestPermission } = useReminderPermission();
  const [wasRequested, setWasRequested] = useState(false);
  const isActive = isEnabled && hasPermission;
  const isDenied = (isEnabled || wasRequested) && !hasPermission;
  const pickerValue = set(new Date(), time);

  async function setIsEnabled(isRequested: boolean) {
    const isGranted = isRequested && (await requestPermission());
    setWasRequested(isRequested);
    setPreference({ isEnabled: isGranted, time });
  }

  function setTime(value: Date) {
    setPreference({ isEnabled, time: { hours: value.getHours(), minutes: value.getMinutes() } });
  }

  return (
    <Column gap="sm">
      <ListCard>
        <SwitchRow
          icon={Bell}
          title={t('listening.reminder.title')}
          subtitle={t('listening.reminder.subtitle')}
          isOn={isActive}
          onChange={(isOn) => void setIsEnabled(isOn).catch(showErrorToast)}
        />
        {isActive && (
          <ListRow
            icon={Clock}
            title={t('listening.reminder.time')}
            trailing={
              <reminders.TimePicker
                value={pickerValue}
                onChange={setTime}
                accessibilityLabel={t('listening.reminder.time')}
                renderButton={(openDialog) => (
                  <Button
                    label={formatTime(pickerValue)}
                    variant="secondary"
                    isCompact
                    onPress={openDialog}
                  />
                )}
              />
            }
          />
        )}
      </ListCard>
      {isDenied && (
        <Banner
          icon={BellOff}
          message={t('listening.reminder.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => void browser.openSettings().catch(showErrorToast),
          }}
        />
      )}
    </Column>
  );
}
