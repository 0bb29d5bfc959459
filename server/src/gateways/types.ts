export type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail(mail: Mail): Promise<void> };

export type Sms = { to: string; text: string };

export type SmsGateway = { sendSms(sms: Sms): Promise<void> };

/** Keys are made by the server from ids, with `/` between segments. */
export type FileStorage = {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  readFile(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
};
