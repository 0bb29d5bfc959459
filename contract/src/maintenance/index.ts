export * from './maintenance.contract';
export * from './maintenance.schemas';
export * from './ticketTransitions';
export * from './timeline.schemas';
