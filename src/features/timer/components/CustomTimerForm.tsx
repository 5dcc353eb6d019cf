import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { Button } from "../../../components/Button";
import { TextField } from "../../../components/inputs/TextField";
import type { TimerSelection } from "../../../models/Settings";
import {
  isValidTimerLength,
  MAX_TIMER_MINUTES,
  MIN_TIMER_MINUTES,
} from "../../../models/SleepTimer";

const LIMITS = { min: MIN_TIMER_MINUTES, max: MAX_TIMER_MINUTES };

interface CustomTimerFormProps {
  onSubmit(selection: TimerSelection): void;
}

export function CustomTimerForm({
  onSubmit,
}: CustomTimerFormProps): ReactElement {
  const { t } = useTranslation("timer");
  const { lastTimer } = useAtomValue(userSettingsAtom);
  const [text, setText] = useState(
    lastTimer.mode === "minutes" ? String(lastTimer.minutes) : "",
  );
  const minutes = Number(text);
  const isValid = isValidTimerLength(minutes);

  function submitLength(): void {
    if (isValid) {
      onSubmit({ mode: "minutes", minutes });
    }
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t("custom.label", LIMITS)}
        value={text}
        error={isValid || text === "" ? null : t("custom.invalid", LIMITS)}
        onChangeText={setText}
        onSubmitEditing={submitLength}
      />
      <Button
        label={t("custom.start")}
        disabled={!isValid}
        onPress={submitLength}
      />
    </>
  );
}
