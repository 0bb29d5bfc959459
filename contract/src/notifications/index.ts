export * from './muting';
export * from './notifications.contract';
