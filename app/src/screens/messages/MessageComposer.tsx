import { createMessageSchema } from '@gatefold/contract';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';
import { IconButton } from '@components/buttons';
import { Column, Notice, Row } from '@components/common';
import { TextBox } from '@components/inputs';
import { DiscardGuard } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateMessage } from '@services/messages.service';
import { spacing } from '@theme/layout';

/** A multiline input grows with its text on a phone. In a browser it needs an explicit height. */
function useAutoGrowProps(isEmpty: boolean): Omit<TextInputProps, 'value' | 'onChange'> {
  const [contentHeight, setContentHeight] = useState<number>();
  if (Platform.OS !== 'web') return { style: styles.input };
  return {
    numberOfLines: 1,
    style: [styles.input, !isEmpty && { height: contentHeight }],
    onContentSizeChange: event => setContentHeight(event.nativeEvent.contentSize.height),
  };
}

type MessageComposerProps = { threadId: string; onSent(): void };

export function MessageComposer({ threadId, onSent }: MessageComposerProps): ReactElement {
  const { t } = useLocalization();
  const createMessage = useCreateMessage();
  const latestText = useRef('');
  const form = useSchemaForm({
    schema: createMessageSchema,
    defaultValues: { body: '' },
    async onSubmit({ body }, id): Promise<void> {
      await createMessage({ params: { id: threadId }, body: { id, body } });
      // Text that was typed during the request stays in the input.
      if (latestText.current.startsWith(body))
        latestText.current = latestText.current.slice(body.length).trimStart();
      form.setValue('body', latestText.current);
      onSent();
    },
  });
  const field = form.bindField('body');
  const isBlank = field.value.trim() === '';
  const errorMessage = field.error ?? form.errorMessage;
  const autoGrowProps = useAutoGrowProps(field.value === '');

  function changeText(text: string): void {
    latestText.current = text;
    field.onChange(text);
  }

  return (
    <>
      {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
      <Row gap={spacing.small} style={styles.row}>
        <Column fill>
          <TextBox
            {...autoGrowProps}
            {...field}
            onChange={changeText}
            kind="multiline"
            label={t('messages.message')}
            placeholder={t('messages.composerPlaceholder')}
          />
        </Column>
        <IconButton
          variant="gold"
          icon="send"
          label={t('messages.send')}
          isDisabled={isBlank}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </Row>
      <DiscardGuard hasUnsavedInput={!isBlank} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { minHeight: 48, maxHeight: 132, paddingTop: 14, paddingBottom: 14 },
});
