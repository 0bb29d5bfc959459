import type { ReactElement } from 'react';
import { useAction } from '@hooks/useAction';
import { useDisclosure } from '@hooks/useDisclosure';
import { ConfirmationSheet } from '../modals/ConfirmationSheet';
import { Button, type ButtonProps } from './Button';

type ActionButtonProps = ButtonProps & {
  successMessage?: string;
  confirmation?: { title: string; message: string };
};

/** A button for an asynchronous `onPress`: it shows progress and failure, and can ask first. */
export function ActionButton({
  onPress,
  successMessage,
  confirmation,
  ...button
}: ActionButtonProps): ReactElement {
  const action = useAction(onPress, successMessage);
  const sheet = useDisclosure();
  return (
    <>
      <Button
        {...button}
        isLoading={action.isPending}
        onPress={confirmation ? sheet.open : action.run}
      />
      {sheet.isOpen && confirmation && (
        <ConfirmationSheet
          {...confirmation}
          confirmLabel={button.label}
          isDestructive={button.variant?.startsWith('red') ?? false}
          onConfirm={action.run}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
