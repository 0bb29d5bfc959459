import { ACCESS_DIRECTIONS, accessDecisionSchema, buildRouteUrl, routes } from '@gatefold/contract';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { SAMPLE_CARD_NUMBER, SAMPLE_READER_KEY } from '../sampleEquipment';

async function requestDecision(form: FormData): Promise<string> {
  const { apiKey, ...body } = Object.fromEntries(form);
  const response = await fetch(buildRouteUrl(routes.decideAccess, {}), {
    method: 'POST',
    // Without the airplane mode cookie, because a reader has its own connection.
    credentials: 'omit',
    headers: { 'Content-Type': 'application/json', 'X-API-Key': String(apiKey) },
    body: JSON.stringify(body),
  });
  const { result, reason, code } = await response.json();
  return response.ok ? [result, reason].filter(Boolean).join(': ') : `${response.status} ${code}`;
}

/** Calls the equipment API as a door controller does. */
export function CardReader(): ReactElement {
  const [outcome, setOutcome] = useState('');

  function handleSubmit(event: SyntheticEvent<HTMLFormElement>): void {
    event.preventDefault();
    setOutcome('');
    requestDecision(new FormData(event.currentTarget)).then(setOutcome, () =>
      setOutcome('No response'),
    );
  }

  return (
    <form onSubmit={handleSubmit}>
      <label>
        API key <input name="apiKey" defaultValue={SAMPLE_READER_KEY} />
      </label>
      <label>
        Value <input name="value" defaultValue={SAMPLE_CARD_NUMBER} />
      </label>
      <select name="kind" aria-label="Kind">
        {accessDecisionSchema.shape.kind.options.map(kind => (
          <option key={kind}>{kind}</option>
        ))}
      </select>{' '}
      <select name="direction" aria-label="Direction">
        {ACCESS_DIRECTIONS.map(direction => (
          <option key={direction}>{direction}</option>
        ))}
      </select>{' '}
      <button>Present</button>
      <p role="status">{outcome}</p>
    </form>
  );
}
