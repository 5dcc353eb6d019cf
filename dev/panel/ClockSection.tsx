import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { displayedMinuteMsAtom } from "../../src/atoms/deviceAtoms";
import { MS_PER_MINUTE } from "../../src/core/time/constants";
import { padTwoDigits } from "../../src/core/time/localTime";
import { PanelButton, PanelSection, type SectionProps } from "./controls";

const FAST_FORWARD_OPTIONS_MIN = [1, 5, 15, 60];
const JUMP_OPTIONS_HOUR = [7, 20, 22];

export function ClockSection({ preview }: SectionProps): ReactElement {
  const { clock } = preview.platform;
  const currentMinuteMs = useAtomValue(displayedMinuteMsAtom);

  function jumpToNextHour(hour: number): void {
    const todayMs = new Date(clock.getTimeMs()).setHours(hour, 0, 0, 0);
    clock.setTime(
      todayMs > clock.getTimeMs() ? todayMs : addDays(todayMs, 1).getTime(),
    );
  }

  return (
    <PanelSection title="Clock">
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={format(currentMinuteMs, "yyyy-MM-dd'T'HH:mm")}
        onChange={({ target }) =>
          target.value && clock.setTime(Date.parse(target.value))
        }
      />
      <p>Fast-forward, with playback and heart rate</p>
      {FAST_FORWARD_OPTIONS_MIN.map((minutes) => (
        <PanelButton
          key={minutes}
          label={`+${minutes} min`}
          onClick={() => clock.advanceTime(minutes * MS_PER_MINUTE)}
        />
      ))}
      <p>Jump, as if the app were suspended</p>
      {JUMP_OPTIONS_HOUR.map((hour) => (
        <PanelButton
          key={hour}
          label={`Next ${padTwoDigits(hour)}:00`}
          onClick={() => jumpToNextHour(hour)}
        />
      ))}
    </PanelSection>
  );
}
