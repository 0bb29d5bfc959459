/** A mail or, without a subject, an SMS that the development server did not send. */
export type CapturedMessage = { to: string; subject?: string; text: string };
