import { useState } from 'react';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import InlineNotice from '../../../components/InlineNotice';
import ListRow from '../../../components/ListRow';
import TimePicker from '../../../components/pickers/TimePicker';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import { useServices } from '../../../context/ServicesContext';
import { useOperation } from '../../../hooks/useOperation';
import { useRevealOnAppear } from '../../../hooks/useRevealOnAppear';
import {
  changeReminder,
  dismissPermissionHint,
  openNotificationSettings,
} from '../../../operations/reminder';
import { formatTime } from '../../../utils/times';

const ReminderSection = ({ settings }) => {
  const { notifications } = useServices();
  const [runChange] = useOperation(
    changeReminder,
    "Couldn't change the reminder. Please try again.",
  );
  const [runOpenSettings] = useOperation(
    openNotificationSettings,
    "Couldn't open your phone's settings.",
  );
  const [runDismiss] = useOperation(dismissPermissionHint);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const hintRef = useRevealOnAppear(settings.reminderPermissionDenied);

  const handleTimeConfirm = reminderTime => {
    setIsPickingTime(false);
    runChange({ reminderTime });
  };

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Daily reminder"
          value={settings.reminderEnabled}
          onChange={reminderEnabled => runChange({ reminderEnabled })}
        />
        {settings.reminderEnabled && (
          <ListRow
            title="Reminder time"
            detail={formatTime(settings.reminderTime)}
            onPress={() => setIsPickingTime(true)}
          />
        )}
      </RowGroup>
      {settings.reminderEnabled && notifications.isDeliveryInexact && (
        <DetailText>
          To save battery, Android may deliver the reminder up to an hour late.
        </DetailText>
      )}
      {settings.reminderPermissionDenied && (
        <InlineNotice
          ref={hintRef}
          message="Reminders are off in your phone's settings"
        >
          <Button
            label="Open phone settings"
            variant="secondary"
            onPress={runOpenSettings}
          />
          <Button label="Not now" variant="link" isSmall onPress={runDismiss} />
        </InlineNotice>
      )}
      {isPickingTime && (
        <TimePicker
          initialTime={settings.reminderTime}
          onConfirm={handleTimeConfirm}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
};

export default ReminderSection;
