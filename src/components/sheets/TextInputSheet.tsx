import { useMutation } from "@tanstack/react-query";
import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/spacing";
import { Button } from "../Button";
import { TextField } from "../inputs/TextField";
import { ScrollContent } from "../layout/ScrollContent";
import { Text } from "../Text";
import { BottomSheet } from "./BottomSheet";

interface TextInputSheetProps {
  title: string;
  label: string;
  initialText: string;
  multiline?: boolean;
  /** Returns the message to show, or null for valid text. */
  validateText(text: string): string | null;
  onSave(text: string): Promise<void>;
  /** Called whenever the sheet closes, also after a save. */
  onDismiss(): void;
}

/** Edits one text value. Typed text survives a failed save, and is discarded only after a question. */
export function TextInputSheet({
  title,
  label,
  initialText,
  multiline,
  validateText,
  onSave,
  onDismiss,
}: TextInputSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const save = useMutation({
    mutationFn: () => onSave(text),
    onSuccess: () => onDismiss(),
  });
  const validationError = validateText(text);

  function submitText(): void {
    if (validationError === null && !save.isPending) {
      save.mutate();
    }
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={
        text === initialText ? onDismiss : () => setConfirmingDiscard(true)
      }
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <DraftField
          autoFocus
          label={label}
          initialValue={text}
          multiline={multiline}
          error={validationError ?? (save.isError ? t("actionFailed") : null)}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
        {isConfirmingDiscard && (
          <Text role="alert" variant="titleSmall">
            {t("unsavedChanges")}
          </Text>
        )}
        <Button
          label={t("actions.save")}
          disabled={validationError !== null}
          loading={save.isPending}
          onPress={submitText}
        />
        {isConfirmingDiscard && (
          <Button
            variant="tonal"
            label={t("actions.discard")}
            onPress={onDismiss}
          />
        )}
      </ScrollContent>
    </BottomSheet>
  );
}

interface DraftFieldProps extends ComponentProps<typeof TextField> {
  initialValue: string;
  onChangeText(text: string): void;
}

/** Holds its own value: one from outside the sheet's portal arrives a render late, which moves the cursor on a phone. */
function DraftField({
  initialValue,
  onChangeText,
  ...fieldProps
}: DraftFieldProps): ReactElement {
  const [value, setValue] = useState(initialValue);

  function changeValue(text: string): void {
    setValue(text);
    onChangeText(text);
  }

  return <TextField value={value} onChangeText={changeValue} {...fieldProps} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
