import { format } from "date-fns";
import { type ReactElement, useSyncExternalStore } from "react";

import {
  PanelButton,
  PanelReadout,
  PanelSection,
  type SectionProps,
} from "./controls";

export function NotificationSection({ preview }: SectionProps): ReactElement {
  const scheduler = preview.platform.notificationScheduler;
  const reminder = useSyncExternalStore(
    scheduler.addChangeListener,
    scheduler.listNotifications,
  ).at(0);

  return (
    <PanelSection title="Notifications">
      {reminder ? (
        <>
          <PanelReadout label={format(reminder.triggerAtMs, "EEE HH:mm")}>
            {reminder.body}
          </PanelReadout>
          <PanelButton
            label="Press the reminder"
            onClick={() => scheduler.pressNotification(reminder.id)}
          />
        </>
      ) : (
        <p>No reminder is scheduled</p>
      )}
    </PanelSection>
  );
}
