import {
  formatCode,
  normalizeCode,
  PASS_CODE_LENGTH,
  type AccessDirection,
} from '@gatefold/contract';
import { useRef, useState } from 'react';
import { useErrorDescription } from '@hooks/useErrorDescription';
import type { GateVerdict } from '@services/gate/createGateController';
import type { AccessEventBody } from '@services/gate/localEvents';
import { useRuntime } from '@services/RuntimeContext';
import { useRecordEvent } from './useRecordEvent';

type CheckState = { isChecking?: boolean; verdict?: GateVerdict; errorMessage?: string };

export type GateDecision = Pick<AccessEventBody, 'direction' | 'decision' | 'note' | 'visitorName'>;

type CodeCheck = CheckState & {
  text: string;
  direction: AccessDirection;
  /** Checks the code as soon as it has eight characters. */
  changeText(text: string): void;
  changeDirection(direction: AccessDirection): void;
  /** Records the decision on the current verdict and clears the field for the next visitor. */
  recordDecision(decision: GateDecision): Promise<void>;
};

export function useCodeCheck(): CodeCheck {
  const { gate, device } = useRuntime();
  const describeError = useErrorDescription();
  const recordEvent = useRecordEvent();
  const [text, setText] = useState('');
  const [direction, setDirection] = useState<AccessDirection>('in');
  const [state, setState] = useState<CheckState>({});
  const latestCheckIndex = useRef(0);

  async function checkText(typedText: string, checkedDirection: AccessDirection): Promise<void> {
    const characters = normalizeCode(typedText);
    // A keyboard-type scanner types the next code after one that is still in the field.
    const code = characters.slice(-(characters.length % PASS_CODE_LENGTH || PASS_CODE_LENGTH));
    const isComplete = code.length === PASS_CODE_LENGTH;
    const checkIndex = ++latestCheckIndex.current;
    // Rewriting text while it is typed drops characters on Android keyboards.
    const partialText = code === characters ? typedText : code;
    setText(isComplete ? formatCode(code) : partialText);
    setState({ isChecking: isComplete });
    if (!isComplete) return;

    const result: CheckState = await gate.checkCode(code, checkedDirection).then(
      verdict => ({ verdict }),
      error => ({ errorMessage: describeError(error) }),
    );
    if (checkIndex !== latestCheckIndex.current) return;
    setState(result);
    if (!result.verdict?.valid) device.feedback.vibrate();
  }

  return {
    ...state,
    text,
    direction,
    changeText: newText => void checkText(newText, direction),
    changeDirection(newDirection) {
      setDirection(newDirection);
      if (newDirection !== direction) void checkText(text, newDirection);
    },
    async recordDecision(decision) {
      const { verdict } = state;
      if (!verdict) return;
      const { code, pass } = verdict;
      const checkIndex = latestCheckIndex.current;
      const { reason } = await recordEvent(
        { ...decision, code },
        pass?.visitorName ?? decision.visitorName ?? formatCode(code),
      );
      if (checkIndex !== latestCheckIndex.current) return;
      if (reason && decision.decision === 'allow')
        setState({
          verdict: { ...verdict, valid: false, reason, isOverridable: reason === 'denylisted' },
        });
      else await checkText('', direction);
    },
  };
}
