import { useEffect, useState, type ReactElement } from 'react';
import type { CapturedMessage } from '../capturedMessage';

const POLL_INTERVAL_MS = 2000;

export function CapturedMessages(): ReactElement[] {
  const [messages, setMessages] = useState<CapturedMessage[]>([]);

  useEffect(() => {
    const loadMessages = async (): Promise<void> =>
      setMessages(await (await fetch('/simulator/messages')).json());
    // The request fails while the development server restarts.
    const timer = setInterval(() => loadMessages().catch(() => undefined), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return messages.map(({ to, subject = 'SMS', text }, index) => (
    <details key={messages.length - index}>
      <summary>
        {to}: {subject}
      </summary>
      <pre>{text}</pre>
    </details>
  ));
}
